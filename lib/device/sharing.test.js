import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { WORKBOOK_BYTES } from '../../tests/support/builders';
import { deleteSharedFiles, shareImage, shareWorkbook } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

function getSharedFile() {
  const [fileUri] = shareAsync.mock.lastCall;
  return new File(fileUri);
}

beforeEach(() => captureRef.mockResolvedValue(btoa('first capture')));

it('shares a file that holds the captured image', async () => {
  await shareImage(viewRef, { fileName: 'pass.png', title: 'Guest pass' });

  expect(await getSharedFile().text()).toBe('first capture');
});

it('declares the PNG type for both platforms', async () => {
  await shareImage(viewRef, { fileName: 'pass.png', title: 'Guest pass' });

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Guest pass',
  });
});

it('replaces path separators and spaces in the file name', async () => {
  await shareImage(viewRef, { fileName: 'pass-GYG/12 #3.png', title: 'Guest pass' });

  expect(getSharedFile().name).toBe('pass-GYG-12-3.png');
});

it('overwrites an earlier file of the same name', async () => {
  await shareImage(viewRef, { fileName: 'pass.png', title: 'Guest pass' });
  captureRef.mockResolvedValue(btoa('second capture'));

  await shareImage(viewRef, { fileName: 'pass.png', title: 'Guest pass' });

  expect(await getSharedFile().text()).toBe('second capture');
});

it('shares a file that holds the bytes of a workbook', async () => {
  await shareWorkbook(WORKBOOK_BYTES, { fileName: 'bookings.xlsx' });

  expect(await getSharedFile().bytes()).toEqual(WORKBOOK_BYTES);
});

it('deletes the files that it shared', async () => {
  await shareWorkbook(WORKBOOK_BYTES, { fileName: 'bookings.xlsx' });

  await deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
