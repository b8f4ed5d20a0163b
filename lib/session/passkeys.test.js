import { create as createCredential } from '../../tests/support/mocks/passkeys';
import { promptForNewPasskey } from './passkeys';

/** `code` and `message` are those that the library's Swift and Kotlin modules reject with. */
function enrollWithNativeError(code, message, excludeCredentials = []) {
  createCredential.mockRejectedValue(Object.assign(new Error(message), { code }));
  return promptForNewPasskey({ excludeCredentials });
}

it.each([
  ['ERR_USER_CANCELLED', 'UserCancelledException: User cancelled the passkey interaction'],
  ['Passkey Create', 'UserCancelled'],
  ['Passkey Create', 'DomError: NotAllowedError - Unknown error'],
])('resolves to null for the cancellation %s, %s', async (code, message) => {
  await expect(enrollWithNativeError(code, message)).resolves.toBeNull();
});

it.each([
  ['ERR_BIOMETRIC', 'BiometricException: Biometrics must be enabled', 'passkey_biometrics_required'],
  ['ERR_PASSKEY_REQUEST_FAILED', 'PasskeyRequestFailedException', 'passkey_failed'],
  ['ERR_UNKNOWN', 'UnknownException', 'passkey_failed'],
  ['Passkey Create', 'DomError: InvalidStateError - Unknown error', 'passkey_exists'],
  ['Passkey Create', 'NotSupported', 'passkey_unsupported'],
  ['Passkey Create', 'Interrupted', 'passkey_failed'],
])('maps the native error %s, %s to %s', async (code, message, expectedCode) => {
  await expect(enrollWithNativeError(code, message)).rejects.toMatchObject({ code: expectedCode });
});

it('maps ERR_UNKNOWN to passkey_exists when the options exclude a credential', async () => {
  const enrollment = enrollWithNativeError('ERR_UNKNOWN', 'UnknownException', [{ id: 'credential-1' }]);

  await expect(enrollment).rejects.toMatchObject({ code: 'passkey_exists' });
});
