import { installAirplaneMode } from './airplaneMode';
import { installFakeCamera } from './fakeCamera';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Opens the preview in `context`. The returned page also has the camera and airplane mode controls. */
export async function openPhonePage(context, { previewUrl, apiUrl, cameraStatus }) {
  await context.setStorageState({
    origins: [{ origin: previewUrl, localStorage: [{ name: 'preview.apiUrl', value: apiUrl }] }],
  });
  const cameraControls = await installFakeCamera(context, cameraStatus);

  const page = await context.newPage();
  const setAirplaneMode = await installAirplaneMode(page, apiUrl);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto('/');

  return Object.assign(page, cameraControls, { setAirplaneMode });
}
