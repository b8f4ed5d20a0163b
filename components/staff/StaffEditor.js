import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/useSession';
import { useSubmitForm } from '../../lib/hooks/useSubmitForm';
import { FormScreen } from '../forms/FormScreen';
import { goBack } from '../navigation';
import { RowGroup } from '../ui/Card';
import { StaffActions } from './StaffActions';
import { StaffFields } from './StaffFields';
import { StaffRow } from './StaffRow';

export function StaffEditor({ staffUser }) {
  const { updateStaffUser } = useSession();
  const form = useSubmitForm({
    defaultValues: { email: staffUser.email ?? '', role: staffUser.role },
    // An account made by the administrator's CLI has no email address.
    optionalFieldNames: staffUser.email ? [] : ['email'],
    onSubmit: (_, changedValues) => updateStaffUser(staffUser.id, changedValues),
    onSuccess() {
      goBack();
      showToast({ subject: staffUser.display_name, message: 'updated' });
    },
  });

  return (
    <FormScreen
      form={form}
      title="Staff account"
      subtitle={`Username: ${staffUser.username}`}
      submitLabel="Save changes"
    >
      <RowGroup>
        <StaffRow staffUser={staffUser} />
      </RowGroup>
      <StaffFields form={form} />
      <StaffActions staffUser={staffUser} hasUnsavedChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
