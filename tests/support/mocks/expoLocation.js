import { createPermissionHook } from 'expo';

import { createFakePermission } from './permission';

export const Accuracy = { Balanced: 3, High: 4 };

export const locationPermission = createFakePermission();

export const getForegroundPermissionsAsync = jest.fn(locationPermission.getPermission);
export const useForegroundPermissions = createPermissionHook({
  getMethod: getForegroundPermissionsAsync,
  requestMethod: locationPermission.requestPermission,
});
export const getLastKnownPositionAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();

export function resetLocation() {
  locationPermission.reset();
  getLastKnownPositionAsync.mockReset().mockResolvedValue(null);
  getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: 38.7139, longitude: -9.1394 } });
}
