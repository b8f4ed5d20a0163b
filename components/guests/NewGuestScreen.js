import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';

import { encodeQrToken, QR_TOKEN_LENGTH } from '../../lib/domain/qrPayload';
import { useNewRowId } from '../../lib/hooks/forms/useNewRowId';
import { useSession } from '../../lib/hooks/session/useSession';
import { replaceWithGuest } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { GuestForm } from './GuestForm';

export function NewGuestScreen({ tourId }) {
  const { createGuest } = useSession().tours;
  const guestId = useNewRowId();
  const [qrToken] = useState(() => encodeQrToken(getRandomValues(new Uint8Array(QR_TOKEN_LENGTH))));
  const guestIdentity = { id: guestId, tour_id: tourId, qr_token: qrToken };

  return (
    <TourLoader tourId={tourId}>
      {(tourView) => (
        <GuestForm
          tourView={tourView}
          title="Add guest"
          submitLabel="Save and show QR code"
          submitIcon="qr-code-outline"
          onSubmit={(values) => createGuest(guestIdentity, values)}
          onSuccess={() => replaceWithGuest(guestIdentity, 'pass')}
        />
      )}
    </TourLoader>
  );
}
