import { router } from 'expo-router';

import { MessageScreen } from '../components/shell/MessageScreen';
import { Button } from '../components/ui/Button';
import { useAccessLevel } from '../lib/hooks/useAccessLevel';

export default function NotFoundScreen() {
  const { isSignedIn } = useAccessLevel();

  return (
    <MessageScreen
      icon="compass-outline"
      title="This link leads nowhere"
      message="It may be mistyped or out of date."
    >
      <Button
        label={isSignedIn ? 'Back to tours' : 'Go to sign-in'}
        onPress={() => router.dismissTo(isSignedIn ? '/' : '/auth/sign-in')}
      />
    </MessageScreen>
  );
}
