import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ChunkWriter, DataFiles } from '../services/data-files';
import { shareTemporaryFile } from './share-temporary-file';

const ZIP_SHARING_OPTIONS = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

// Removes the picker's copies that were left when the app closed during an import.
const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
if (pickerDirectory.exists) pickerDirectory.delete();

function readFileRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function writeFileChunks<Result>(
  file: File,
  writeContent: (writeChunk: ChunkWriter) => Promise<Result>,
): Promise<Result> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    return await writeContent((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export const dataFiles: DataFiles = {
  async pickFile() {
    // Any type is allowed, because `.cluedata` has none and providers label CSV inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return null;
    const file = new File(uri);
    return {
      byteCount: file.size,
      readBytes: (offset, length) =>
        Promise.resolve().then(() => readFileRange(file, offset, length)),
      release() {
        if (file.exists) file.delete();
      },
    };
  },

  shareZip: (fileName, writeZip) =>
    shareTemporaryFile(fileName, (file) => writeFileChunks(file, writeZip), ZIP_SHARING_OPTIONS),
};
