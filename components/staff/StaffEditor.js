import { STAFF_FORM_SCHEMA, STAFF_WITHOUT_EMAIL_FORM_SCHEMA } from '../../lib/domain/formSchemas/staffForms';
import { showToast } from '../../lib/feedback/toasts';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useSession } from '../../lib/hooks/session/useSession';
import { FormScreen } from '../forms/FormScreen';
import { goBack } from '../navigation';
import { RowGroup } from '../ui/Card';
import { OwnAccountActions } from './OwnAccountActions';
import { StaffActions } from './StaffActions';
import { EmailField, RoleField } from './StaffFields';
import { StaffRow } from './StaffRow';

export function StaffEditor({ staffUser }) {
  const { updateStaffUser, createInvitation } = useSession().staff;
  const isOwnAccount = useAccount().user.id === staffUser.id;
  const hasInvitation = staffUser.active && staffUser.invitation !== null;

  async function saveChanges(changes) {
    await updateStaffUser(staffUser.id, changes);
    // The server revokes the code that went to the previous address.
    if (changes.email && hasInvitation) await createInvitation(staffUser.id);
  }

  const form = useSubmitForm({
    schema: staffUser.email ? STAFF_FORM_SCHEMA : STAFF_WITHOUT_EMAIL_FORM_SCHEMA,
    defaultValues: { email: staffUser.email ?? '', role: staffUser.role },
    onSubmit: (_, changedValues) => saveChanges(changedValues),
    onSuccess() {
      goBack();
      showToast({ subject: staffUser.display_name, message: 'Account updated' });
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
      <EmailField form={form} hasInvitation={hasInvitation} />
      {isOwnAccount ? (
        <OwnAccountActions userId={staffUser.id} />
      ) : (
        <>
          <RoleField form={form} />
          <StaffActions staffUser={staffUser} hasUnsavedChanges={form.hasUnsavedChanges} />
        </>
      )}
    </FormScreen>
  );
}
