import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, queryCameraView, setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { cameraPermission, getCameraPermissionsAsync, startCamera } from '../../support/mocks/expoCamera';
import { renderScanner, scanPass } from '../../support/scannerActions';
import { pressButton } from '../../support/userActions';

let server, tour;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
});

function failNextCameraStart() {
  startCamera.mockImplementationOnce(({ onMountError }) =>
    onMountError({ message: 'Camera could not be started' }),
  );
}

async function openScannedGuest() {
  const guest = server.addGuest(tour);
  const app = await renderScanner(server, tour);
  await scanPass(guest);
  await advanceTime(1500);
  await pressButton(/^Last scan/);
  return app;
}

describe('permission', () => {
  afterEach(() => {
    getCameraPermissionsAsync.mockImplementation(cameraPermission.getPermission);
  });

  it('starts the camera once the user allows it', async () => {
    cameraPermission.status = 'undetermined';
    await renderScanner(server, tour);

    await pressButton('Turn on camera');

    expect(queryCameraView()).toBeOnTheScreen();
  });

  it('offers Settings instead of another request after a final refusal', async () => {
    Object.assign(cameraPermission, { status: 'undetermined', promptResult: 'denied' });
    await renderScanner(server, tour);

    await pressButton('Turn on camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Turn on camera' })).not.toBeOnTheScreen();
  });

  it('offers another request while the system allows one', async () => {
    getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

    await renderScanner(server, tour);

    expect(screen.getByRole('button', { name: 'Turn on camera' })).toBeOnTheScreen();
  });

  it('opens the system settings when denied', async () => {
    cameraPermission.status = 'denied';
    const { adapters } = await renderScanner(server, tour);

    await pressButton('Open Settings');

    expect(adapters.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera when access was granted in the system settings', async () => {
    cameraPermission.status = 'denied';
    await renderScanner(server, tour);
    await setAppState('background');
    cameraPermission.status = 'granted';

    await setAppState('active');

    expect(queryCameraView()).toBeOnTheScreen();
  });
});

describe('unavailable camera', () => {
  it('navigates to Manual check-in after a mount error', async () => {
    failNextCameraStart();
    await renderScanner(server, tour);
    await screen.findByText('The camera isn’t available');

    await pressButton('Manual check-in');

    expect(screen).toHavePathname(`/tours/${tour.id}`);
  });

  it('starts on another try', async () => {
    failNextCameraStart();
    await renderScanner(server, tour);

    await pressButton('Try again');

    expect(queryCameraView()).toBeOnTheScreen();
  });

  it('is reported when the camera is not ready after 10 s', async () => {
    startCamera.mockImplementationOnce(() => {});
    await renderScanner(server, tour);

    await advanceTime(10_000);

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });
});

describe('running camera', () => {
  it('reads only QR codes', async () => {
    await renderScanner(server, tour);

    expect(queryCameraView()).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
  });

  it('keeps the screen awake', async () => {
    const { adapters } = await renderScanner(server, tour);

    expect(adapters.activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(adapters.deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('stops in the background', async () => {
    await renderScanner(server, tour);

    await setAppState('background');

    expect(queryCameraView()).toBeNull();
  });

  it('stops under a pushed screen', async () => {
    await openScannedGuest();

    expect(queryCameraView()).toBeNull();
  });

  it('deactivates keep-awake under a pushed screen', async () => {
    const { adapters } = await openScannedGuest();

    expect(adapters.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('resumes when the pushed screen is closed', async () => {
    await openScannedGuest();

    await pressButton('Back');

    expect(queryCameraView()).toBeOnTheScreen();
  });
});

describe('torch', () => {
  const getTorchSwitch = () => screen.getByRole('switch', { name: 'Torch' });

  it('turns on with its button', async () => {
    await renderScanner(server, tour);

    await userEvent.press(getTorchSwitch());

    expect(queryCameraView()).toHaveProp('enableTorch', true);
    expect(getTorchSwitch()).toBeChecked();
  });

  it('is off, as its button shows, when the camera resumes from the background', async () => {
    await renderScanner(server, tour);
    await userEvent.press(getTorchSwitch());
    await setAppState('background');

    await setAppState('active');

    expect(queryCameraView()).toHaveProp('enableTorch', false);
    expect(getTorchSwitch()).not.toBeChecked();
  });
});
