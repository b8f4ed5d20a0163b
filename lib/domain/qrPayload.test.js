import * as fc from 'fast-check';

import {
  encodeQrToken,
  findTypedPayload,
  formatQrPayload,
  parseQrPayload,
  QR_TOKEN_LENGTH,
} from './qrPayload';

const TOUR_ID = '3f2b8c1e-7a4d-4e59-9b06-1c2d3e4f5a6b';
const QR_TOKEN = 'Ab3_-Ab3_-Ab3_-Ab3_-Ab';

it('parses the payload of any guest back to its tour and token', () => {
  const tokenBytes = fc.uint8Array({ minLength: QR_TOKEN_LENGTH, maxLength: QR_TOKEN_LENGTH });

  const property = fc.property(fc.uuid(), tokenBytes.map(encodeQrToken), (tourId, qrToken) => {
    const payload = formatQrPayload({ tour_id: tourId, qr_token: qrToken });
    expect(parseQrPayload(payload)).toEqual({ tourId, qrToken });
  });

  fc.assert(property, { seed: 1 });
});

it.each([` TG1.${TOUR_ID}.${QR_TOKEN}\r\n`, `TG1.${TOUR_ID.toUpperCase()}.${QR_TOKEN}`])(
  'accepts %j',
  (payload) => {
    expect(parseQrPayload(payload)).toEqual({ tourId: TOUR_ID, qrToken: QR_TOKEN });
  },
);

it.each([
  '',
  'hello',
  `TG2.${TOUR_ID}.${QR_TOKEN}`,
  `TG1.42.${QR_TOKEN}`,
  `TG1.${TOUR_ID}.short`,
  `TG1.${TOUR_ID}.${QR_TOKEN}x`,
  `https://example.com/TG1.${TOUR_ID}.${QR_TOKEN}`,
])('refuses %j', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});

it.each([
  [`TG1.${TOUR_ID}.${QR_TOKEN}`, `TG1.${TOUR_ID}.${QR_TOKEN}`],
  [`marTG1.${TOUR_ID}.${QR_TOKEN}ia`, `TG1.${TOUR_ID}.${QR_TOKEN}`],
  ['TG1.3f2b', 'TG1.3f2b'],
  ['TG1042', null],
])('finds in the typed text %s the payload %s', (text, expectedPayload) => {
  expect(findTypedPayload(text)).toBe(expectedPayload);
});
