import { useEffect } from 'react';

import { logError } from '../../lib/logging/logger';
import { replaceWithTourList } from '../navigation';
import { Button } from '../ui/Button';
import { AppThemeProvider } from './AppThemeProvider';
import { MessageScreen } from './MessageScreen';

/** The error boundary's screen. It replaces the root layout, so it provides its own theme. */
export function CrashScreen({ error, retry }) {
  useEffect(() => logError('render', error), [error]);

  // `retry` alone reopens the link that started the app, which may be the screen that throws.
  function restartNavigation() {
    replaceWithTourList();
    retry();
  }

  return (
    <AppThemeProvider>
      <MessageScreen
        icon="construct-outline"
        title="Something went wrong"
        message="Your check-ins are saved on this phone."
      >
        <Button label="Try again" icon="refresh" onPress={restartNavigation} />
      </MessageScreen>
    </AppThemeProvider>
  );
}
