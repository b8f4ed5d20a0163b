import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;
const PNG_TYPE = { mimeType: 'image/png', UTI: 'public.png' };
const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

function getSharingDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** The file stays until sign-out, because the receiving app may read it after shareAsync resolves. */
function createSharedFile(fileName) {
  const file = new File(getSharingDirectory(), fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/**
 * Captures a view as a PNG and opens the system's share sheet with it.
 *
 * @param {import('react').RefObject} viewRef Android requires `collapsable={false}` on the view.
 * @param {{ fileName: string, title: string }} options `fileName` includes the extension.
 */
export async function shareImage(viewRef, { fileName, title }) {
  const imageBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  const imageFile = createSharedFile(fileName);
  imageFile.write(imageBase64, { encoding: 'base64' });
  await shareAsync(imageFile.uri, { ...PNG_TYPE, dialogTitle: title });
}

/** Opens the system's share sheet with an XLSX file, whose content is the Uint8Array `bytes`. */
export async function shareWorkbook(bytes, { fileName }) {
  const workbookFile = createSharedFile(fileName);
  workbookFile.write(bytes);
  await shareAsync(workbookFile.uri, XLSX_TYPE);
}

export async function shareText(text) {
  await Share.share({ message: text });
}

export async function deleteSharedFiles() {
  const directory = getSharingDirectory();
  if (directory.exists) directory.delete();
}
