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
import { ProfileFields, RoleField } from './StaffFields';
import { StaffRow } from './StaffRow';

export function StaffEditor({ staffUser }) {
  const { updateStaffUser } = useSession().staff;
  const isOwnAccount = useAccount().user.id === staffUser.id;
  const hasInvitation = staffUser.active && staffUser.invitation !== null;

  const form = useSubmitForm({
    schema: staffUser.email ? STAFF_FORM_SCHEMA : STAFF_WITHOUT_EMAIL_FORM_SCHEMA,
    recordValues: {
      display_name: staffUser.display_name,
      username: staffUser.username,
      email: staffUser.email ?? '',
      role: staffUser.role,
    },
    onSubmit: (_, { changedValues }) => updateStaffUser(staffUser.id, changedValues),
    onSuccess() {
      goBack();
      showToast({ subject: staffUser.display_name, message: 'Account updated' });
    },
  });

  return (
    <FormScreen form={form} title="Staff account" submitLabel="Save changes">
      <RowGroup>
        <StaffRow staffUser={staffUser} />
      </RowGroup>
      {isOwnAccount ? (
        <OwnAccountActions />
      ) : (
        <StaffActions staffUser={staffUser} hasUnsavedChanges={form.hasUnsavedChanges} />
      )}
      {!isOwnAccount && <RoleField form={form} />}
      <ProfileFields form={form} hasInvitation={hasInvitation} />
    </FormScreen>
  );
}
