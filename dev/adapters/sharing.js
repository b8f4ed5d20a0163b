import { captureRef } from 'react-native-view-shot';

export async function shareImage(viewRef, { fileName }) {
  downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
}

export async function shareText(text) {
  downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared-text.txt');
}

export async function shareWorkbook(bytes, { fileName }) {
  downloadFile(URL.createObjectURL(new Blob([bytes])), fileName);
}

function downloadFile(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}
