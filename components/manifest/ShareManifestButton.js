import { useState } from 'react';

import { showToast } from '../../lib/feedback/toasts';
import { useClock } from '../../lib/hooks/session/useClock';
import { useServices } from '../../lib/hooks/session/useServices';
import { logError } from '../../lib/logging/logger';
import { formatManifestText } from '../../lib/text/sharedManifest';
import { describeTourSpreadsheet } from '../../lib/text/spreadsheets';
import { SpreadsheetMenu } from '../tourParts/SpreadsheetMenu';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

function ShareSheet({ tourView, onClose }) {
  const { shareText } = useServices().adapters;
  const clock = useClock();

  function handleShareText() {
    onClose();
    shareText(formatManifestText(tourView, clock)).catch((error) => {
      logError('shareText', error);
      showToast({ message: 'The manifest couldn’t be shared. Try again.', isError: true });
    });
  }

  return (
    <Sheet title="Share manifest" onClose={onClose}>
      <SpreadsheetMenu
        spreadsheets={[describeTourSpreadsheet(tourView.tour, clock.timeZone)]}
        onShared={onClose}
      >
        <Row
          aria-label="Share as text"
          leading={<IconTile icon="chatbubble-outline" />}
          title="Share as text"
          subtitle="For a message. Works offline"
          onPress={handleShareText}
        />
      </SpreadsheetMenu>
    </Sheet>
  );
}

export function ShareManifestButton({ tourView }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share manifest" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShareSheet tourView={tourView} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
