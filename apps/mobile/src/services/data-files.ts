import type { ImportFile } from '@pcos/core';

export interface PickedFile extends ImportFile {
  /** Removes the app's temporary copy. The user's own file is untouched. */
  release: () => void;
}

export type ChunkWriter = (chunk: Uint8Array<ArrayBuffer>) => void;

/** Files that the user brings to the app or takes from it. */
export interface DataFiles {
  /** Opens the system's file picker. Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Calls `writeZip` to fill a temporary file, then opens the share sheet for it. */
  shareZip: <Result>(
    fileName: string,
    writeZip: (writeChunk: ChunkWriter) => Promise<Result>,
  ) => Promise<Result>;
}
