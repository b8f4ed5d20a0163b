export const PASSKEY_CREDENTIAL = { id: 'fake-credential-id', type: 'public-key', response: {} };

export const create = jest.fn();
export const get = jest.fn();
export const isSupported = jest.fn();

export function resetPasskeys() {
  create.mockReset().mockResolvedValue(PASSKEY_CREDENTIAL);
  get.mockReset().mockResolvedValue(PASSKEY_CREDENTIAL);
  isSupported.mockReset().mockReturnValue(true);
}
