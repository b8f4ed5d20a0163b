import { router } from 'expo-router';

import { AccountFields } from '../../components/auth/AccountFields';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { SubmitSection } from '../../components/auth/SubmitSection';
import { PasswordField } from '../../components/forms/PasswordField';
import { StorageErrorNotice } from '../../components/sync/StorageErrorNotice';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useSignIn } from '../../lib/hooks/useSignIn';

export default function SignInScreen() {
  const { form, passkeyCommand, error } = useSignIn();

  return (
    <AuthScreen title="Ready for boarding" subtitle="Sign in with your staff account.">
      <StorageErrorNotice />
      <AccountFields form={form} nextName="current_password" />
      <PasswordField form={form} label="Password" />
      <SubmitSection form={form} label="Sign in" error={error} />
      <Button
        label="Use a passkey"
        icon="finger-print"
        variant="outlined"
        isLoading={passkeyCommand.isRunning}
        onPress={passkeyCommand.runCommand}
      />
      <Button
        label="I have an invitation code"
        variant="text"
        isSmall
        onPress={() => router.navigate('/auth/activate')}
      />
      <Text variant="caption" color="textMuted" align="center">
        Forgot your password? Ask your supervisor for a code.
      </Text>
    </AuthScreen>
  );
}
