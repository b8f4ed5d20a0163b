import '@expo/metro-runtime';

import './polyfills/appearance';
import './polyfills/barcodeDetector';
import './polyfills/fonts';
import './polyfills/fontScale';
import './polyfills/textInputState';
import './preview.css';

import { registerApp } from '../registerApp';
import { previewAdapters } from './adapters/previewAdapters';

registerApp(previewAdapters);
