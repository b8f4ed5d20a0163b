import { getRandomValues, randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { GuestForm } from '../../../../components/guests/GuestForm';
import { getGuestPath } from '../../../../components/navigation';
import { TourLoader } from '../../../../components/tours/TourLoader';
import { encodeQrToken, QR_TOKEN_LENGTH } from '../../../../lib/domain/qrPayload';
import { useSession } from '../../../../lib/hooks/useSession';

export default function NewGuestScreen() {
  const { createGuest } = useSession();
  const { tourId } = useLocalSearchParams();
  // One identity for every attempt, so that a retry creates no duplicate.
  const [guestIdentity] = useState(() => ({
    id: randomUUID(),
    tour_id: tourId,
    qr_token: encodeQrToken(getRandomValues(new Uint8Array(QR_TOKEN_LENGTH))),
  }));

  return (
    <TourLoader>
      {(tourView) => (
        <GuestForm
          tourView={tourView}
          title="Add guest"
          submitLabel="Save and show QR code"
          submitIcon="qr-code-outline"
          onSubmit={(values) => createGuest(guestIdentity, values)}
          onSuccess={() => router.replace(getGuestPath(guestIdentity, 'pass'))}
        />
      )}
    </TourLoader>
  );
}
