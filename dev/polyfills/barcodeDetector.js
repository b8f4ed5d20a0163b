import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasmAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// Without a global BarcodeDetector, expo-camera downloads its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasmAsset).uri } });
globalThis.BarcodeDetector = BarcodeDetector;
