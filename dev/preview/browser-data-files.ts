import type { DataFiles } from '@pcos/mobile/src/services/data-files';
import { noop } from 'es-toolkit';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Downloads a zip instead of sharing it. */
export const browserDataFiles: DataFiles = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: noop,
    };
  },

  async shareZip(fileName, writeZip) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    const result = await writeZip((chunk) => chunks.push(chunk));
    const href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return result;
  },
};
