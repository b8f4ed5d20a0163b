import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { returnToTour } from '../navigation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function ReopenButton({ tour }) {
  const { reopenTour } = useSession().manifests;
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleReopen() {
    await reopenTour(tour.id);
    returnToTour(tour.id);
    showToast({ subject: tour.name, message: 'Tour reopened' });
  }

  return (
    <>
      <Button label="Reopen" variant="outlined" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Reopen this tour?"
          message="Guides can change statuses again. Nothing is deleted, and the next close replaces this manifest and keeps its notes."
          confirmLabel="Reopen tour"
          onConfirm={handleReopen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
