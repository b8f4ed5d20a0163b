import { createPermissionHook } from 'expo';
import { View } from 'react-native';

import { createFakePermission } from './permission';

export const CAMERA_TEST_ID = 'camera-view';

export const cameraPermission = createFakePermission();

export const useCameraPermissions = createPermissionHook({
  getMethod: cameraPermission.getPermission,
  requestMethod: cameraPermission.requestPermission,
});

export function CameraView(props) {
  return <View {...props} testID={CAMERA_TEST_ID} />;
}
