import QRCode from 'qrcode';

const SCAN_FRAME_CENTER = { x: 240, y: 428 };

/** Runs in the page. Replaces the camera with a canvas stream that follows `getFakeCameraState()`. */
function replaceBrowserCamera() {
  // The initial about:blank document has no navigator.mediaDevices.
  if (!window.isSecureContext) return;

  const FRAME_WIDTH = 480;
  const FRAME_HEIGHT = 960;
  const FRAME_INTERVAL_MS = 50;

  async function loadImage({ imageUrl, center }) {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    return { image, center };
  }

  async function drawFrame(canvas) {
    const { codes } = await window.getFakeCameraState();
    const codeImages = await Promise.all(codes.map(loadImage));
    const context = canvas.getContext('2d');
    context.fillStyle = '#4B4744';
    context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
    for (const { image, center } of codeImages) {
      context.drawImage(image, center.x - image.width / 2, center.y - image.height / 2);
    }
  }

  navigator.mediaDevices.getUserMedia = async () => {
    const { status } = await window.requestFakeCamera();
    if (status === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    if (status === 'unavailable') throw new DOMException('Requested device not found', 'NotFoundError');

    const canvas = Object.assign(document.createElement('canvas'), {
      width: FRAME_WIDTH,
      height: FRAME_HEIGHT,
    });
    const stream = canvas.captureStream();
    // expo-camera mirrors a track without facingMode, as if it were the front camera.
    stream.getVideoTracks()[0].getSettings = () => ({ facingMode: 'environment' });
    const timer = setInterval(
      () => (stream.active ? drawFrame(canvas) : clearInterval(timer)),
      FRAME_INTERVAL_MS,
    );
    return stream;
  };

  const queryBrowserPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (descriptor) => {
    if (descriptor.name !== 'camera') return queryBrowserPermission(descriptor);
    const { status } = await window.getFakeCameraState();
    return { state: status === 'unavailable' ? 'granted' : status };
  };
}

/**
 * Gives `context` a camera that shows real QR images on demand. Its state survives a page reload.
 *
 * @param {'granted' | 'prompt' | 'denied' | 'unavailable'} initialStatus With 'prompt', a request is granted.
 */
export async function installFakeCamera(context, initialStatus) {
  const state = { status: initialStatus, codes: [] };

  await context.exposeFunction('getFakeCameraState', () => state);
  await context.exposeFunction('requestFakeCamera', () => {
    if (state.status === 'prompt') state.status = 'granted';
    return state;
  });
  await context.addInitScript(replaceBrowserCamera);

  /** Each code is `{ payload, center?, scale? }`, in the pixels of the 480 × 960 camera image. */
  async function showCodes(codes) {
    state.codes = await Promise.all(
      codes.map(async ({ payload, center = SCAN_FRAME_CENTER, scale = 5 }) => ({
        imageUrl: await QRCode.toDataURL(payload, { scale }),
        center,
      })),
    );
  }

  return {
    showCodes,
    showCode: (payload) => showCodes([{ payload }]),
    hideCode() {
      state.codes = [];
    },
    setCameraStatus(status) {
      state.status = status;
    },
  };
}
