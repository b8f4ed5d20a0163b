import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useSession } from '../../lib/hooks/session/useSession';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatTimestampPhrase } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { LoadFailure } from '../ui/LoadFailure';
import { Row } from '../ui/Row';
import { RowsSkeleton } from '../ui/Skeleton';

function PasskeyRow({ passkey }) {
  const { deletePasskey } = useSession().account;
  const clock = useClock();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, created_at, last_used_at } = passkey;

  return (
    <>
      <Row
        leading={<IconTile icon="finger-print" />}
        title={name}
        subtitle={joinDetails(
          `Added ${formatTimestampPhrase(created_at, clock)}`,
          last_used_at && `Last used ${formatTimestampPhrase(last_used_at, clock)}`,
        )}
        control={
          <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => setIsConfirming(true)} />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this passkey?"
          message="It will no longer sign you in. Your password keeps working."
          confirmLabel="Remove passkey"
          isDestructive
          onConfirm={() => deletePasskey(passkey.id)}
          onSuccess={() => showToast({ message: 'Passkey removed' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PasskeyList({ passkeys, refresh }) {
  const isShortScreen = useIsShortScreen();

  if (!passkeys && !refresh.error) return <RowsSkeleton rowCount={1} />;
  if (!passkeys)
    return (
      <LoadFailure
        refresh={refresh}
        offlineTitle="You’re offline"
        offlineMessage="Passkeys need a connection."
        isInline
      />
    );
  if (passkeys.length === 0)
    return (
      <EmptyState
        icon={isShortScreen ? null : 'finger-print'}
        title="No passkeys yet"
        message="Sign in with your face, fingerprint or screen lock, with nothing to type."
        isInline
      />
    );
  return (
    <RowGroup>
      {passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
    </RowGroup>
  );
}
