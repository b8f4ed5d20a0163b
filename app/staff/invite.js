import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { goBack } from '../../components/navigation';
import { EmailField, RoleField } from '../../components/staff/StaffFields';
import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/useSession';
import { useSubmitForm } from '../../lib/hooks/useSubmitForm';

export default function InviteScreen() {
  const { inviteStaffUser } = useSession();
  const form = useSubmitForm({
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
