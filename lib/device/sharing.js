import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;

/**
 * Captures a view as a PNG and opens the system's share sheet with it.
 *
 * @param {import('react').RefObject} viewRef Android requires `collapsable={false}` on the view.
 * @param {{ fileName: string, title: string }} options `fileName` includes the extension.
 */
export async function shareImage(viewRef, { fileName, title }) {
  const imageBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });

  // The file is left in the cache directory, because the receiving app may read it after shareAsync resolves.
  const imageFile = new File(Paths.cache, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
  imageFile.create({ overwrite: true });
  imageFile.write(imageBase64, { encoding: 'base64' });

  await shareAsync(imageFile.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}

export async function shareText(text) {
  await Share.share({ message: text });
}
