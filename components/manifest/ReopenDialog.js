import { showToast } from '../../lib/feedback/toasts';
import { useSession } from '../../lib/hooks/session/useSession';
import { formatLateChangeCount } from '../../lib/text/lateChanges';
import { ConfirmDialog } from '../ui/ConfirmDialog';

const REOPEN_EFFECT =
  'Guides can change statuses again. Nothing is deleted, and the next close replaces this manifest and keeps its notes.';

function formatReopenMessage(lateChanges) {
  if (lateChanges.length === 0) return REOPEN_EFFECT;
  return `${formatLateChangeCount(lateChanges)} and will be recorded first, by override note. ${REOPEN_EFFECT}`;
}

export function ReopenDialog({ tourView, onSuccess, onClose }) {
  const { reopenTour } = useSession().manifests;

  function handleReopened() {
    onSuccess?.();
    showToast({ subject: tourView.tour.name, message: 'Tour reopened' });
  }

  return (
    <ConfirmDialog
      title="Reopen this tour?"
      message={formatReopenMessage(tourView.lateChanges)}
      confirmLabel="Reopen tour"
      onConfirm={() => reopenTour(tourView)}
      onSuccess={handleReopened}
      onClose={onClose}
    />
  );
}
