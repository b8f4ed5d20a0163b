import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatLateChangeCount } from '../../lib/text/lateChanges';
import { returnToTour } from '../navigation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const REOPEN_EFFECT =
  'Guides can change statuses again. Nothing is deleted, and the next close replaces this manifest and keeps its notes.';

function formatReopenMessage(lateChanges) {
  if (lateChanges.length === 0) return REOPEN_EFFECT;
  return `${formatLateChangeCount(lateChanges)} and will be recorded first, by override note. ${REOPEN_EFFECT}`;
}

export function ReopenButton({ tourView }) {
  const { tour, lateChanges } = tourView;
  const { reopenTour } = useSession().manifests;
  const [isConfirming, setIsConfirming] = useState(false);

  function handleReopened() {
    returnToTour(tour.id);
    showToast({ subject: tour.name, message: 'Tour reopened' });
  }

  return (
    <>
      <Button label="Reopen" variant="outlined" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Reopen this tour?"
          message={formatReopenMessage(lateChanges)}
          confirmLabel="Reopen tour"
          onConfirm={() => reopenTour(tourView)}
          onSuccess={handleReopened}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
