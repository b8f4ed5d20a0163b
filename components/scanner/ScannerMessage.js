import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';

/** The Scanner screen in a state without a camera. */
export function ScannerMessage({ tour, notice, ...emptyStateProps }) {
  return (
    <SimpleScreen title="Scanner" subtitle={tour.name} isModal>
      {notice}
      <EmptyState {...emptyStateProps} />
    </SimpleScreen>
  );
}
