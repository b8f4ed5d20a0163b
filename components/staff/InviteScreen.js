import { INVITE_FORM_SCHEMA } from '../../lib/domain/formSchemas/staffForms';
import { showToast } from '../../lib/feedback/toasts';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useSession } from '../../lib/hooks/session/useSession';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { goBack } from '../navigation';
import { EmailField, RoleField } from './StaffFields';

export function InviteScreen() {
  const { inviteStaffUser } = useSession().staff;
  const form = useSubmitForm({
    schema: INVITE_FORM_SCHEMA,
    defaultValues: { display_name: '', username: '', email: '', role: 'guide' },
    onSubmit: inviteStaffUser,
    onSuccess() {
      goBack();
      showToast({ message: 'Invited. Their code is being emailed.' });
    },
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
      <TextField
        form={form}
        name="display_name"
        nextName="username"
        label="Full name"
        autoCapitalize="words"
        autoFocus
      />
      <TextField
        form={form}
        name="username"
        nextName="email"
        label="Username"
        icon="person-outline"
        hint="They sign in with this."
        autoCapitalize="none"
      />
      <EmailField form={form} />
    </FormScreen>
  );
}
