import { memo } from 'react';

import { AddNoteButton } from '../manifest/AddNoteButton';
import { openTour } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Footer } from '../ui/Footer';

/** With `needsFirstGuest`, there is no pass to scan yet, so the main button adds a guest. */
export const OverviewFooter = memo(function OverviewFooter({ tourId, isOpen, needsFirstGuest }) {
  return (
    <Footer>
      {isOpen ? (
        <ButtonRow
          secondary={
            <Button label="Close manifest" variant="outlined" onPress={() => openTour(tourId, 'close')} />
          }
        >
          {needsFirstGuest ? (
            <Button label="Add guest" onPress={() => openTour(tourId, 'guests/new')} />
          ) : (
            <Button label="Scan" icon="scan" onPress={() => openTour(tourId, 'scan')} />
          )}
        </ButtonRow>
      ) : (
        <ButtonRow
          secondary={
            <Button label="Manifest" variant="outlined" onPress={() => openTour(tourId, 'manifest')} />
          }
        >
          <AddNoteButton tourId={tourId} />
        </ButtonRow>
      )}
    </Footer>
  );
});
