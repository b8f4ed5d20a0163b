import { deviceAdapters } from './lib/device/deviceAdapters';
import { registerApp } from './registerApp';

registerApp(deviceAdapters);
