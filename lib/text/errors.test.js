import openApi from '../../server/openapi.json';
import { describeErrorCode } from './errors';

it.each([
  ['invalid_credentials', 'Invalid credentials'],
  ['account_disabled', 'Access revoked – contact your partner'],
  ['network_unavailable', 'Can’t reach the server. Check your signal, then try again.'],
  ['code_of_a_newer_server', 'Something went wrong. Try again.'],
])('describes %s', (code, expectedText) => {
  expect(describeErrorCode(code)).toBe(expectedText);
});

it.each(openApi.components.schemas.ErrorCode.enum)('has a text for the server code %s', (code) => {
  expect(describeErrorCode(code)).not.toBe('Something went wrong. Try again.');
});
