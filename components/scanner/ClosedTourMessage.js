import { useEffect } from 'react';

import { playHaptic } from '../../lib/feedback/haptics';
import { useClock } from '../../lib/hooks/session/useClock';
import { describeClose } from '../../lib/text/manifest';
import { LateChangeNotice } from '../manifest/LateChangeNotice';
import { replaceWithTour, returnToTour } from '../navigation';
import { Button } from '../ui/Button';
import { ScannerMessage } from './ScannerMessage';

export function ClosedTourMessage({ tourView }) {
  const { tour, manifest } = tourView;
  const clock = useClock();

  useEffect(() => {
    playHaptic('warning');
  }, []);

  return (
    <ScannerMessage
      tour={tour}
      notice={<LateChangeNotice tourView={tourView} />}
      icon="lock-closed-outline"
      title="The manifest is closed"
      message={`${describeClose(manifest, clock)}, so scanning has stopped. Record a late guest with an override note.`}
    >
      <Button
        label="Add override note"
        icon="create-outline"
        onPress={() => replaceWithTour(tour.id, 'note')}
      />
      <Button label="Back to guest list" variant="outlined" onPress={() => returnToTour(tour.id)} />
    </ScannerMessage>
  );
}
