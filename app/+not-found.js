import { router } from 'expo-router';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { useAccessLevel } from '../lib/hooks/useAccessLevel';

export default function NotFoundScreen() {
  const { isSignedIn } = useAccessLevel();

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="compass-outline"
          title="This link leads nowhere"
          message="It may be mistyped or out of date."
        >
          <Button
            label={isSignedIn ? 'Back to tours' : 'Go to sign-in'}
            onPress={() => router.dismissTo(isSignedIn ? '/' : '/auth/sign-in')}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
