import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { createFakePermission } from './permission';

export const CAMERA_TEST_ID = 'camera-view';

export const cameraPermission = createFakePermission();

export const getCameraPermissionsAsync = jest.fn(cameraPermission.getPermission);

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermissionsAsync,
  requestMethod: cameraPermission.requestPermission,
});

/** Called with the props of each CameraView that mounts. A test replaces it to make a start fail. */
export const startCamera = jest.fn(({ onCameraReady }) => onCameraReady());

export function CameraView(props) {
  const handleMount = useEffectEvent(() => startCamera(props));
  useEffect(() => {
    handleMount();
  }, []);

  return <View {...props} testID={CAMERA_TEST_ID} />;
}
