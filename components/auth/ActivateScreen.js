import { ACTIVATION_FORM_SCHEMA } from '../../lib/domain/formSchemas/accountForms';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { usePreference } from '../../lib/hooks/session/usePreference';
import { useServices } from '../../lib/hooks/session/useServices';
import { DiscardGuard } from '../forms/DiscardGuard';
import { PasswordField } from '../forms/PasswordField';
import { TextField } from '../forms/TextField';
import { returnToSignIn } from '../navigation';
import { Button } from '../ui/Button';
import { AccountFields } from './AccountFields';
import { AuthScreen } from './AuthScreen';
import { SubmitSection } from './SubmitSection';

const ERROR_MESSAGES = {
  invalid_credentials:
    'That code doesn’t match this account, or it was used or has expired. Check the email, or ask your supervisor for a new one.',
};

export function ActivateScreen() {
  const { activateAccount } = useServices().sessionManager;
  const [partnerCode] = usePreference('partnerCode');
  const form = useSubmitForm({
    schema: ACTIVATION_FORM_SCHEMA,
    defaultValues: { partner_code: partnerCode, username: '', invitation_code: '', new_password: '' },
    fieldAliases: { password: 'new_password' },
    onSubmit({ new_password, ...values }, { earlierValues }) {
      const unconfirmedPasswords = earlierValues.map((sentValues) => sentValues.new_password);
      return activateAccount({ ...values, password: new_password }, unconfirmedPasswords);
    },
  });

  return (
    <AuthScreen title="Set your password" subtitle="Enter the details from your email.">
      <AccountFields form={form} nextName="invitation_code" />
      <TextField
        form={form}
        name="invitation_code"
        nextName="new_password"
        label="Invitation code"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
      />
      <PasswordField form={form} label="New password" isNew />
      <SubmitSection form={form} label="Set password and sign in" errorMessages={ERROR_MESSAGES} />
      <Button
        label="Back to sign-in"
        variant="text"
        isSmall
        disabled={form.isSubmitting}
        onPress={returnToSignIn}
      />
      <DiscardGuard form={form} />
    </AuthScreen>
  );
}
