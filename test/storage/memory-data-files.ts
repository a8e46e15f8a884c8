import type { DataFiles, PickedFile } from '@pcos/mobile/src/services/data-files';
import { noop } from 'es-toolkit';

export function createMemoryFile(content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    byteCount: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
    release: noop,
  };
}

export interface MemoryDataFiles extends DataFiles {
  sharedZips: Buffer[];
}

/** The picker returns `pickedContent`, or is cancelled without it. */
export function createMemoryDataFiles(pickedContent?: string | Uint8Array): MemoryDataFiles {
  const sharedZips: Buffer[] = [];
  return {
    sharedZips,
    pickFile: () =>
      Promise.resolve(pickedContent === undefined ? null : createMemoryFile(pickedContent)),
    async shareZip(_fileName, writeZip) {
      const chunks: Uint8Array[] = [];
      const result = await writeZip((chunk) => chunks.push(chunk));
      sharedZips.push(Buffer.concat(chunks));
      return result;
    },
  };
}
