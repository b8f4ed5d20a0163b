import { ROLE_LABELS } from '../../lib/text/staff';
import { ChoiceField } from '../forms/ChoiceField';
import { TextField } from '../forms/TextField';

const ROLE_OPTIONS = [
  { value: 'guide', label: ROLE_LABELS.guide, icon: 'flag-outline' },
  { value: 'supervisor', label: ROLE_LABELS.supervisor, icon: 'shield-checkmark-outline' },
];

/** `hasInvitation` is true when saving another username or email makes the server send a new code. */
export function ProfileFields({ form, hasInvitation = false, autoFocus = false }) {
  return (
    <>
      <TextField
        form={form}
        name="display_name"
        nextName="username"
        label="Full name"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <TextField
        form={form}
        name="username"
        nextName="email"
        label="Username"
        icon="person-outline"
        hint={hasInvitation ? 'Saving a new username sends a new code.' : 'Used for signing in.'}
        autoCapitalize="none"
      />
      <TextField
        form={form}
        name="email"
        label="Email"
        icon="mail-outline"
        hint={
          hasInvitation ? 'Saving a new address sends a new code to it.' : 'Invitation codes are sent here.'
        }
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}

export function RoleField({ form }) {
  return (
    <ChoiceField
      form={form}
      name="role"
      label="Role"
      hint="Supervisors also manage tours, guests and staff."
      options={ROLE_OPTIONS}
      isStretched
    />
  );
}
