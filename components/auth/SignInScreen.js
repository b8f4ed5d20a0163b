import { useSignIn } from '../../lib/hooks/forms/useSignIn';
import { PasswordField } from '../forms/PasswordField';
import { openActivation } from '../navigation';
import { InactiveQueueNotices } from '../sync/InactiveQueueNotices';
import { StorageErrorNotice } from '../sync/StorageErrorNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AccountFields } from './AccountFields';
import { AuthScreen } from './AuthScreen';
import { SubmitSection } from './SubmitSection';

export function SignInScreen() {
  const { form, passkeyCommand, error } = useSignIn();

  return (
    <AuthScreen title="Ready for boarding" subtitle="Sign in with your staff account.">
      <StorageErrorNotice />
      <InactiveQueueNotices />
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
      <Button label="I have an invitation code" variant="text" isSmall onPress={openActivation} />
      <Text variant="caption" color="textMuted" align="center">
        Forgot your password? Ask your supervisor for a code.
      </Text>
    </AuthScreen>
  );
}
