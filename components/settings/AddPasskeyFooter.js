import { useCommand } from '../../lib/hooks/useCommand';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';

export function AddPasskeyFooter({ onAdd }) {
  const { runCommand, isRunning, error } = useCommand(onAdd);
  return (
    <Footer>
      <ErrorNotice error={error} />
      <Button label="Add a passkey" icon="add" isLoading={isRunning} onPress={runCommand} />
    </Footer>
  );
}
