import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';

import { backgroundTask } from './backgroundTask';
import { deleteSharedFiles, shareImage, shareText, shareWorkbook } from './sharing';
import { tokenStore } from './tokenStore';

const KEEP_AWAKE_TAG = 'scanner';

/** The phone's implementation of the `adapters` parameter of `registerApp`. */
export const deviceAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  tokenStore,
  backgroundTask,
  shareImage,
  shareText,
  shareWorkbook,
  deleteSharedFiles,
  openSettings,
  activateKeepAwake: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivateKeepAwake: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
