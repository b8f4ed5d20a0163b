import { router } from 'expo-router';

import { AccountFields } from '../../components/auth/AccountFields';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { usePreference } from '../../lib/hooks/usePreference';
import { useServices } from '../../lib/hooks/useServices';
import { useSubmitForm } from '../../lib/hooks/useSubmitForm';

const ERROR_MESSAGES = {
  invalid_credentials:
    'That code doesn’t match this account, or it was used or has expired. Check the email, or ask your supervisor for a new one.',
};

export default function ActivateScreen() {
  const { signIn, publicApi } = useServices();
  const [partnerCode] = usePreference('partnerCode');
  const form = useSubmitForm({
    defaultValues: { partner_code: partnerCode, username: '', invitation_code: '', new_password: '' },
    onSubmit: ({ new_password, ...values }) =>
      signIn(publicApi.activateAccount, { ...values, password: new_password }),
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
        onPress={() => router.dismissTo('/auth/sign-in')}
      />
      <DiscardGuard form={form} />
    </AuthScreen>
  );
}
