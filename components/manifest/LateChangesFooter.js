import { useState } from 'react';

import { formatCount } from '../../lib/text/counts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Footer } from '../ui/Footer';

/** Records or discards `selectedChanges`. `recordCommand` is a result of useCommand. */
export function LateChangesFooter({ selectedChanges, recordCommand, onDiscard, onDiscarded }) {
  // Copied at the press, so that a late change that arrives behind the dialog is not discarded unseen.
  const [changesToDiscard, setChangesToDiscard] = useState(null);
  const { runCommand: recordChanges, isRunning, error } = recordCommand;
  const selectedCount = selectedChanges.length;
  const hasSelection = selectedCount > 0;

  const discardButton = (
    <Button
      label="Discard"
      variant="outlined"
      disabled={!hasSelection || isRunning}
      onPress={() => setChangesToDiscard(selectedChanges)}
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
      {changesToDiscard && (
        <ConfirmDialog
          title={`Discard ${formatCount(changesToDiscard.length, 'change')}?`}
          message="The head count and statuses stay as they are, and a note says what was discarded. This can’t be undone."
          confirmLabel={changesToDiscard.length === 1 ? 'Discard change' : 'Discard changes'}
          isDestructive
          onConfirm={() => onDiscard(changesToDiscard)}
          onSuccess={onDiscarded}
          onClose={() => setChangesToDiscard(null)}
        />
      )}
    </Footer>
  );
}
