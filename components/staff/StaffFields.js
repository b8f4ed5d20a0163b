import { ROLE_LABELS } from '../../lib/text/staff';
import { ChoiceField } from '../forms/ChoiceField';
import { TextField } from '../forms/TextField';

const ROLE_OPTIONS = [
  { value: 'guide', label: ROLE_LABELS.guide, icon: 'flag-outline' },
  { value: 'supervisor', label: ROLE_LABELS.supervisor, icon: 'shield-checkmark-outline' },
];

/** The fields that inviting and editing a staff account share. */
export function StaffFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="email"
        label="Email"
        icon="mail-outline"
        hint="Invitation codes are sent here."
        inputMode="email"
        autoCapitalize="none"
      />
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        hint="Supervisors also manage tours, guests and staff."
        options={ROLE_OPTIONS}
        isStretched
      />
    </>
  );
}
