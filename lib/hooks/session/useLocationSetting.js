import { useForegroundPermissions } from 'expo-location';
import { useState } from 'react';

import { usePermission } from '../ui/usePermission';
import { usePreference } from './usePreference';

/** The location stamps toggle. Turning it on asks for the permission, and a denial leaves it off. */
export function useLocationSetting() {
  const [isLocationEnabled, storeIsLocationEnabled] = usePreference('isLocationEnabled');
  const { permission, requestPermission } = usePermission(useForegroundPermissions());
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  async function setLocationEnabled(isEnabled) {
    const isGranted = isEnabled && (await requestPermission()).granted;
    setWasRequestDenied(isEnabled && !isGranted);
    storeIsLocationEnabled(isGranted);
  }

  const isDenied = (isLocationEnabled || wasRequestDenied) && permission?.granted === false;
  return { isLocationEnabled, isDenied, setLocationEnabled };
}
