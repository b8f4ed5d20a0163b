export const PASSKEY_CREDENTIAL = { id: 'fake-credential-id', type: 'public-key', response: {} };

export const create = jest.fn();
export const get = jest.fn();

export function resetPasskeys() {
  create.mockReset().mockResolvedValue(PASSKEY_CREDENTIAL);
  get.mockReset().mockResolvedValue(PASSKEY_CREDENTIAL);
}
