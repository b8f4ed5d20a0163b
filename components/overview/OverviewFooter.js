import { memo } from 'react';
import { View } from 'react-native';

import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { AddNoteButton } from '../manifest/AddNoteButton';
import { openTour } from '../navigation';
import { AlertBar } from '../sync/AlertBar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Footer } from '../ui/Footer';

/** With `needsFirstGuest`, there is no pass to scan yet, so the main button adds a guest. */
function OpenTourButtons({ tourId, needsFirstGuest }) {
  return (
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
  );
}

function ClosedTourButtons({ tourId }) {
  return (
    <ButtonRow
      secondary={<Button label="Manifest" variant="outlined" onPress={() => openTour(tourId, 'manifest')} />}
    >
      <AddNoteButton tourId={tourId} />
    </ButtonRow>
  );
}

export const OverviewFooter = memo(function OverviewFooter({ tourId, isOpen, needsFirstGuest }) {
  const handleLayout = useToastAnchor();
  return (
    <View onLayout={handleLayout}>
      {isOpen && <AlertBar tourId={tourId} />}
      <Footer>
        {isOpen ? (
          <OpenTourButtons tourId={tourId} needsFirstGuest={needsFirstGuest} />
        ) : (
          <ClosedTourButtons tourId={tourId} />
        )}
      </Footer>
    </View>
  );
});
