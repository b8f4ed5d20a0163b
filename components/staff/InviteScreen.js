import { STAFF_FORM_SCHEMA } from '../../lib/domain/formSchemas/staffForms';
import { showToast } from '../../lib/feedback/toasts';
import { useNewRowId } from '../../lib/hooks/forms/useNewRowId';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatInvitationToast } from '../../lib/text/staff';
import { FormScreen } from '../forms/FormScreen';
import { goBack } from '../navigation';
import { ProfileFields, RoleField } from './StaffFields';

export function InviteScreen() {
  const { inviteStaffUser } = useSession().staff;
  const id = useNewRowId();
  const form = useSubmitForm({
    schema: STAFF_FORM_SCHEMA,
    defaultValues: { display_name: '', username: '', email: '', role: 'guide' },
    async onSubmit(values) {
      showToast(formatInvitationToast(await inviteStaffUser({ ...values, id })));
    },
    onSuccess: goBack,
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
