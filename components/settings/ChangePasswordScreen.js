import { PASSWORD_FORM_SCHEMA } from '../../lib/domain/formSchemas/accountForms';
import { showToast } from '../../lib/feedback/toasts';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useSession } from '../../lib/hooks/session/useSession';
import { FormScreen } from '../forms/FormScreen';
import { PasswordField } from '../forms/PasswordField';
import { goBack } from '../navigation';
import { Notice } from '../ui/Notice';

export function ChangePasswordScreen() {
  const { changePassword } = useSession().account;
  const form = useSubmitForm({
    schema: PASSWORD_FORM_SCHEMA,
    defaultValues: { current_password: '', new_password: '' },
    onSubmit(values, { earlierValues }) {
      const unconfirmedPasswords = earlierValues.map((sentValues) => sentValues.new_password);
      return changePassword(values, unconfirmedPasswords);
    },
    onSuccess() {
      goBack();
      showToast({ message: 'Password changed' });
    },
  });

  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField form={form} label="Current password" nextName="new_password" autoFocus />
      <PasswordField form={form} label="New password" isNew />
      <Notice message="You stay signed in here. Your other phones are signed out, and all your passkeys are removed." />
    </FormScreen>
  );
}
