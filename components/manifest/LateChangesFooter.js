import { useState } from 'react';

import { formatCount } from '../../lib/text/counts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';

/** Records or discards `selectedChanges`. `recordCommand` is a result of useCommand. */
export function LateChangesFooter({ selectedChanges, recordCommand, onDiscard, onDiscarded }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runCommand: recordChanges, isRunning, error } = recordCommand;
  const selectedCount = selectedChanges.length;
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
          onPress={() => recordChanges(selectedChanges)}
        />
      </ButtonRow>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`Discard ${formatCount(selectedCount, 'change')}?`}
          message="The guests keep their present status, and a note says what was discarded. This can’t be undone."
          confirmLabel={selectedCount === 1 ? 'Discard change' : 'Discard changes'}
          isDestructive
          onConfirm={() => onDiscard(selectedChanges)}
          onSuccess={onDiscarded}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Footer>
  );
}
