import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';

import { shareImage, shareText } from './sharing';
import { tokenStore } from './tokenStore';

const KEEP_AWAKE_TAG = 'scanner';

/** The phone's implementation of the `adapters` parameter of `registerApp`. */
export const deviceAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  tokenStore,
  shareImage,
  shareText,
  openSettings,
  activateKeepAwake: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivateKeepAwake: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
