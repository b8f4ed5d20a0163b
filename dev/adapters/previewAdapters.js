import { shareImage, shareText, shareWorkbook } from './sharing';
import { tokenStore } from './tokenStore';

/** The browser's implementation of the `adapters` parameter of `registerApp`. */
export const previewAdapters = {
  apiUrl: localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:8000`,
  tokenStore,
  backgroundTask: { defineTask: () => {}, registerTask: async () => {}, unregisterTask: async () => {} },
  shareImage,
  shareText,
  shareWorkbook,
  deleteSharedFiles: async () => {},
  openSettings: async () => alert('On a phone, this opens the system settings for Tour Check.'),
  activateKeepAwake: async () => {},
  deactivateKeepAwake: async () => {},
};
