import { ROLE_LABELS } from '../../lib/text/staff';
import { ChoiceField } from '../forms/ChoiceField';
import { TextField } from '../forms/TextField';

const ROLE_OPTIONS = [
  { value: 'guide', label: ROLE_LABELS.guide, icon: 'flag-outline' },
  { value: 'supervisor', label: ROLE_LABELS.supervisor, icon: 'shield-checkmark-outline' },
];

export function EmailField({ form, hasInvitation = false }) {
  return (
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
