import { useState } from 'react';

import { listSkippedLines, selectLines } from '../../../lib/domain/pastedGuests/preview';
import { showToast } from '../../../lib/feedback/toasts';
import { useGuestDraft } from '../../../lib/hooks/forms/useGuestDraft';
import { useClock } from '../../../lib/hooks/session/useClock';
import { formatTourWithDeparture } from '../../../lib/text/dates';
import { formatBatchOutcome } from '../../../lib/text/pastedGuests';
import { openBatchPasses, replaceWithBatchPasses } from '../../navigation';
import { TourLoader } from '../../tourParts/TourLoader';
import { BatchPreview } from './BatchPreview';
import { GuestListForm } from './GuestListForm';
import { LineEditor } from './LineEditor';

function GuestBatch({ tourView }) {
  const clock = useClock();
  const draft = useGuestDraft(tourView.tour.name);
  const [step, setStep] = useState({ name: 'list' });
  const subtitle = formatTourWithDeparture(tourView.tour, clock);
  const showPreview = () => setStep({ name: 'preview' });

  function handleListSubmit(text) {
    draft.setText(text);
    showPreview();
  }

  function handleGuestsAdded(guests, lines) {
    const skippedLines = listSkippedLines(lines, draft.header);
    if (skippedLines.length === 0 && guests.length > 0) {
      replaceWithBatchPasses(guests);
    } else {
      draft.removeLines(selectLines(lines, 'ready'));
      setStep({ name: 'list', outcome: { addedCount: guests.length, skippedLines } });
      if (guests.length > 0) openBatchPasses(guests);
    }
    showToast({ message: formatBatchOutcome(guests.length, skippedLines.length) });
  }

  if (step.name === 'list') {
    return (
      <GuestListForm
        text={draft.text}
        subtitle={subtitle}
        outcome={step.outcome}
        onSubmit={handleListSubmit}
      />
    );
  }
  if (step.name === 'line')
    return <LineEditor line={step.line} draft={draft} tourView={tourView} onClose={showPreview} />;
  return (
    <BatchPreview
      draft={draft}
      tourView={tourView}
      subtitle={subtitle}
      onEditList={() => setStep({ name: 'list' })}
      onEditLine={(line) => setStep({ name: 'line', line })}
      onSuccess={handleGuestsAdded}
    />
  );
}

/** Adds several guests, in the steps 'list', 'preview' and, to correct one line, 'line'. */
export function GuestBatchScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{(tourView) => <GuestBatch tourView={tourView} />}</TourLoader>;
}
