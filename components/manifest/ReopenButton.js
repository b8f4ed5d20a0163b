import { useState } from 'react';

import { returnToTour } from '../navigation';
import { Button } from '../ui/Button';
import { ReopenDialog } from './ReopenDialog';

export function ReopenButton({ tourView }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Reopen" variant="outlined" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ReopenDialog
          tourView={tourView}
          onSuccess={() => returnToTour(tourView.tour.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
