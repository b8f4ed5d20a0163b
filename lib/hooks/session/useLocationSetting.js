import { useForegroundPermissions } from 'expo-location';
import { useState } from 'react';

import { usePermission } from '../ui/usePermission';
import { useAccount } from './useAccount';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

/** The user's location stamps toggle. Turning it on asks for the permission, and a denial leaves it off. */
export function useLocationSetting() {
  const { preferencesStore } = useServices();
  const userId = useAccount().user.id;
  const [locationUserIds] = usePreference('locationUserIds');
  const isLocationEnabled = locationUserIds.includes(userId);
  const { permission, requestPermission } = usePermission(useForegroundPermissions());
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  async function setLocationEnabled(isEnabled) {
    const isGranted = isEnabled && (await requestPermission());
    setWasRequestDenied(isEnabled && !isGranted);
    preferencesStore.setLocationEnabled(userId, isGranted);
  }

  const isDenied = (isLocationEnabled || wasRequestDenied) && permission?.granted === false;
  return { isLocationEnabled, isDenied, setLocationEnabled };
}
