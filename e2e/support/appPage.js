import { installAirplaneMode } from './airplaneMode';
import { installFakeCamera } from './fakeCamera';
import { enableFontScaling } from './fontScale';
import { CAPTURED_VARIANTS } from './screenVariants';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Creates a blank page in `context`, extended with the camera and airplane mode controls. */
export async function createAppPage(context, { apiUrl, cameraStatus }) {
  const cameraControls = await installFakeCamera(context, cameraStatus);

  const page = await context.newPage();
  const setAirplaneMode = await installAirplaneMode(page, apiUrl);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (CAPTURED_VARIANTS.some(({ fontScale }) => fontScale !== 1)) await enableFontScaling(page);

  return Object.assign(page, cameraControls, { setAirplaneMode });
}
