import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasmAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * On a phone, a code's bounds are in the camera view's coordinates. expo-camera's web version ignores the crop
 * and scales by the wrong dimensions, so this returns the box that its scaling turns into the right bounds.
 */
function adaptBoundingBox({ x, y, width, height }, { videoWidth, videoHeight, clientWidth, clientHeight }) {
  const coverScale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const libraryScaleX = clientHeight / videoWidth;
  const libraryScaleY = videoHeight / clientWidth;
  return {
    x: ((x - videoWidth / 2) * coverScale + clientWidth / 2) / libraryScaleX,
    y: ((y - videoHeight / 2) * coverScale + clientHeight / 2) / libraryScaleY,
    width: (width * coverScale) / libraryScaleX,
    height: (height * coverScale) / libraryScaleY,
  };
}

class PreviewBarcodeDetector extends BarcodeDetector {
  async detect(image) {
    const video = document.querySelector('video');
    const codes = await super.detect(image);
    if (!video) return codes;
    return codes.map((code) => ({ ...code, boundingBox: adaptBoundingBox(code.boundingBox, video) }));
  }
}

// Without a global BarcodeDetector, expo-camera downloads its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasmAsset).uri } });
globalThis.BarcodeDetector = PreviewBarcodeDetector;
