import { useAccessLevel } from '../../lib/hooks/session/useAccessLevel';
import { returnToSignIn, returnToTourList } from '../navigation';
import { Button } from '../ui/Button';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  const { isSignedIn } = useAccessLevel();

  return (
    <MessageScreen
      icon="compass-outline"
      title="This link leads nowhere"
      message="It may be mistyped or out of date."
    >
      <Button
        label={isSignedIn ? 'Back to tours' : 'Go to sign-in'}
        onPress={isSignedIn ? returnToTourList : returnToSignIn}
      />
    </MessageScreen>
  );
}
