import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { goBack } from '../../components/navigation';
import { Notice } from '../../components/ui/Notice';
import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/useSession';
import { useSubmitForm } from '../../lib/hooks/useSubmitForm';

export default function ChangePasswordScreen() {
  const { api } = useSession();
  const form = useSubmitForm({
    defaultValues: { current_password: '', new_password: '' },
    onSubmit: api.changePassword,
    onSuccess() {
      goBack();
      showToast({ message: 'Password changed' });
    },
  });

  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField form={form} label="Current password" nextName="new_password" autoFocus />
      <PasswordField form={form} label="New password" isNew />
      <Notice message="You stay signed in here, and are signed out on your other phones." />
    </FormScreen>
  );
}
