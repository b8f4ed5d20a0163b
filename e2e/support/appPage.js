import { installAirplaneMode } from './airplaneMode';
import { installFakeCamera } from './fakeCamera';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Creates a blank page in `context`, extended with the camera and airplane mode controls. */
export async function createAppPage(context, { apiUrl, cameraStatus }) {
  const cameraControls = await installFakeCamera(context, cameraStatus);

  const page = await context.newPage();
  const setAirplaneMode = await installAirplaneMode(page, apiUrl);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  return Object.assign(page, cameraControls, { setAirplaneMode });
}
