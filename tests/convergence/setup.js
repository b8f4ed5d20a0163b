import http from 'node:http';

import axios from 'axios';

import { DeviceDate, sendDeviceRequest } from './deviceEnvironment';

jest.mock('expo-crypto', () => require('node:crypto'));
// Location stamps stay off, and the module imports native code.
jest.mock('../../lib/sync/position', () => ({}));

globalThis.Date = DeviceDate;
axios.defaults.adapter = sendDeviceRequest;
// A reused connection fails at random when the server's idle timeout closes it at the same moment.
axios.defaults.httpAgent = new http.Agent({ keepAlive: false });
