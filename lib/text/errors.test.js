import { describeErrorCode } from './errors';

it.each([
  ['invalid_credentials', 'Invalid credentials'],
  ['account_disabled', 'Access revoked – contact your partner'],
  ['network_unavailable', 'Can’t reach the server. Check your signal, then try again.'],
  ['code_of_a_newer_server', 'Something went wrong. Try again.'],
])('describes %s', (code, expectedText) => {
  expect(describeErrorCode(code)).toBe(expectedText);
});
