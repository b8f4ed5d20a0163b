import { getRandomValues, randomUUID } from 'expo-crypto';

import { encodeQrToken, QR_TOKEN_LENGTH } from '../../domain/qrPayload';

export function generateQrToken() {
  return encodeQrToken(getRandomValues(new Uint8Array(QR_TOKEN_LENGTH)));
}

/** A form keeps the identity for its retries, so that the server recognizes them. */
export function createGuestIdentity() {
  return { id: randomUUID(), qr_token: generateQrToken() };
}
