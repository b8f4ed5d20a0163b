import http from 'node:http';

import axios from 'axios';

import { DeviceDate, DeviceWebSocket, sendDeviceRequest } from './deviceEnvironment';

jest.mock('expo-crypto', () => require('node:crypto'));
// No simulated device uses location stamps or passkeys, and both modules import native code.
jest.mock('../../lib/session/position', () => ({}));
jest.mock('../../lib/session/passkeys', () => ({}));
// The logger reports every simulated fault at this level.
jest.spyOn(console, 'info').mockImplementation();
jest.spyOn(console, 'error');

globalThis.Date = DeviceDate;
globalThis.WebSocket = DeviceWebSocket;
axios.defaults.adapter = sendDeviceRequest;
// A reused connection fails at random when the server's idle timeout closes it at the same moment.
axios.defaults.httpAgent = new http.Agent({ keepAlive: false });
