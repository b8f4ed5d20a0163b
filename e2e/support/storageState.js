import { createDeviceSession } from './userClient';

/** Format version 1 is released, so every later app version reads it. */
function serializeRecord(data) {
  return JSON.stringify({ format_version: 1, data });
}

async function createSessionItems(credentials, apiUrl) {
  const { deviceId, token, user, partner } = await createDeviceSession(credentials, apiUrl);
  const preferences = { deviceId, partnerCode: partner.code, themeMode: 'system' };
  return [
    { name: 'preview.token', value: token },
    { name: 'session/account', value: serializeRecord({ user, partner }) },
    { name: 'preferences', value: serializeRecord(preferences) },
  ];
}

/** Returns the `storageState` of a preview that calls `apiUrl`, with a new session of `user` when given. */
export async function createStorageState({ previewUrl, apiUrl, user }) {
  const sessionItems = user ? await createSessionItems(user, apiUrl) : [];
  const localStorage = [{ name: 'preview.apiUrl', value: apiUrl }, ...sessionItems];
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}
