import { Platform } from 'react-native';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';

const PASSKEY_NAME = Platform.OS === 'ios' ? 'iPhone passkey' : 'Android passkey';

export function AddPasskeyFooter() {
  const { createPasskey } = useSession().account;
  const { runCommand, isRunning, error } = useCommand(() => createPasskey(PASSKEY_NAME), {
    hasTimeout: false,
    onSuccess(passkey) {
      if (passkey) showToast({ message: 'Passkey added' });
    },
  });

  return (
    <Footer>
      <ErrorNotice error={error} />
      <Button label="Add a passkey" icon="add" isLoading={isRunning} onPress={runCommand} />
    </Footer>
  );
}
