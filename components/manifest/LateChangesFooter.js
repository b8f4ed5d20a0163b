import { useState } from 'react';

import { useCommand } from '../../lib/hooks/ui/useCommand';
import { formatCount } from '../../lib/text/counts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';

/** Records or discards the selected late changes, by calling `onResolve('record' | 'discard')`. */
export function LateChangesFooter({ selectedCount, onResolve }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runCommand: recordChanges, isRunning, error } = useCommand(() => onResolve('record'));
  const hasSelection = selectedCount > 0;

  const discardButton = (
    <Button
      label="Discard"
      variant="outlined"
      disabled={!hasSelection || isRunning}
      onPress={() => setIsConfirmingDiscard(true)}
    />
  );

  return (
    <Footer>
      <ErrorNotice error={error} />
      <ButtonRow secondary={discardButton}>
        <Button
          label={hasSelection ? `Record ${formatCount(selectedCount, 'override')}` : 'Record overrides'}
          disabled={!hasSelection}
          isLoading={isRunning}
          onPress={recordChanges}
        />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`Discard ${formatCount(selectedCount, 'change')}?`}
          message="The guests keep their present status, and a note says what was discarded. This can’t be undone."
          confirmLabel={selectedCount === 1 ? 'Discard change' : 'Discard changes'}
          isDestructive
          onConfirm={() => onResolve('discard')}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Footer>
  );
}
