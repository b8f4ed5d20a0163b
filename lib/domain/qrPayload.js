export const QR_TOKEN_LENGTH = 22;

const QR_TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const QR_PAYLOAD_PATTERN = /^TG1\.([0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})\.([\w-]{22})$/;
// Also matches a pass with dropped characters, which must give an error instead of a search.
const TYPED_PAYLOAD_PATTERN = /TG1\.\S{1,59}/;

/** The alphabet's 64 characters divide 256, so uniform bytes give a uniform token. */
export function encodeQrToken(randomBytes) {
  return Array.from(randomBytes, (byte) => QR_TOKEN_ALPHABET[byte % QR_TOKEN_ALPHABET.length]).join('');
}

export function formatQrPayload(guest) {
  return `TG1.${guest.tour_id}.${guest.qr_token}`;
}

export function parseQrPayload(payload) {
  const match = QR_PAYLOAD_PATTERN.exec(payload.trim());
  return match && { tourId: match[1].toLowerCase(), qrToken: match[2] };
}

/** Returns the pass that a keyboard-mode scanner has typed into `text`, which may hold an earlier search, or null. */
export function findTypedPayload(text) {
  return TYPED_PAYLOAD_PATTERN.exec(text)?.[0] ?? null;
}
