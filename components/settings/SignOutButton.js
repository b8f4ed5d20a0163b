import { useState } from 'react';

import { useCommand } from '../../lib/hooks/useCommand';
import { useServices } from '../../lib/hooks/useServices';
import { useSession } from '../../lib/hooks/useSession';
import { formatCount } from '../../lib/text/counts';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Tries to sync first, and asks before signing out with pending actions. */
export function SignOutButton() {
  const { signOut } = useServices();
  const { flushAllActions } = useSession();
  const [unsentActionCount, setUnsentActionCount] = useState(0);

  const { runCommand, isRunning } = useCommand(async () => {
    const unsentActions = await flushAllActions();
    if (unsentActions.length === 0) await signOut();
    else setUnsentActionCount(unsentActions.length);
  });

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        isLoading={isRunning}
        onPress={runCommand}
      />
      {unsentActionCount > 0 && (
        <ConfirmDialog
          title={`${formatCount(unsentActionCount, 'change hasn’t', 'changes haven’t')} synced`}
          message="Unsent changes stay on this phone, and sync only when you sign in here again. Until then, your team won’t see them."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={signOut}
          onClose={() => setUnsentActionCount(0)}
        />
      )}
    </>
  );
}
