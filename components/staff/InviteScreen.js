import { STAFF_FORM_SCHEMA } from '../../lib/domain/formSchemas/staffForms';
import { showToast } from '../../lib/feedback/toasts';
import { useCreateForm } from '../../lib/hooks/forms/useCreateForm';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatInvitationToast } from '../../lib/text/staff';
import { FormScreen } from '../forms/FormScreen';
import { goBack } from '../navigation';
import { ProfileFields, RoleField } from './StaffFields';

function describeNameConflict(savedUser, { display_name }) {
  if (savedUser.display_name === display_name) return null;
  return {
    title: `${savedUser.display_name} was already invited`,
    message: `Your earlier invitation went through. Is ${display_name} a correction of it, or another person?`,
    confirmLabel: 'Correct the invitation',
    alternativeLabel: 'Invite another person',
  };
}

function handleInvited(staffUser) {
  goBack();
  showToast(formatInvitationToast(staffUser));
}

export function InviteScreen() {
  const { inviteStaffUser, updateStaffUser } = useSession().staff;
  const { form } = useCreateForm({
    schema: STAFF_FORM_SCHEMA,
    defaultValues: { display_name: '', username: '', email: '', role: 'guide' },
    createRow: inviteStaffUser,
    updateRow: (staffUser, edits) => updateStaffUser(staffUser.id, edits),
    describeConflict: describeNameConflict,
    onSuccess: handleInvited,
  });

  return (
    <FormScreen
      form={form}
      title="Invite staff"
      subtitle="They get a code by email"
      submitLabel="Send invitation"
      submitIcon="paper-plane-outline"
    >
      {/* First, because the return key of the last text field submits. */}
      <RoleField form={form} />
      <ProfileFields form={form} autoFocus />
    </FormScreen>
  );
}
