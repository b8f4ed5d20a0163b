// Values for `isExpectedBody`. A captive portal can answer a write with status 200 and JSON of its own.

export function isRow(body) {
  return typeof body.id === 'string';
}

export function isAccount(body) {
  return Boolean(body.user && body.partner);
}

export function isEmptyBody(body) {
  return !body;
}

export function isZipFile(body) {
  return String.fromCharCode(body[0], body[1]) === 'PK';
}
