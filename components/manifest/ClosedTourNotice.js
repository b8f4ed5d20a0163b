import { useState } from 'react';

import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { Notice } from '../ui/Notice';
import { ReopenDialog } from './ReopenDialog';

const TITLE = 'The manifest is closed';

/** For a supervisor's editor. It reopens the tour without navigation, which would discard the input. */
export function ClosedTourNotice({ tourView }) {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(TITLE);

  return (
    <>
      <Notice
        tone="warning"
        icon="lock-closed"
        title={TITLE}
        message="Reopen it to save changes."
        inlineAction={{ label: 'Reopen', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && <ReopenDialog tourView={tourView} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
