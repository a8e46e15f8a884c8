import { Inflate, strFromU8 } from 'fflate';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT } from '../export/archive-format';
import type { ImportFile } from './import-content';
import { checkSize, ImportError } from './import-error';

// fflate either needs the whole zip in memory, or finds the end of a streamed entry by scanning
// for signatures, which a photo can contain. So entries are located through the central directory.
// The field offsets are those of PKWARE's APPNOTE, section 4.3.
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
const STORED_METHOD = 0;
const ENCRYPTED_FLAG = 1;
const INFLATE_CHUNK_BYTES = 16 * 1024;

const DAMAGED_MESSAGE = 'This zip is damaged or incomplete. Download or copy it again.';

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  isStored: boolean;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

async function readView(file: ImportFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.byteCount) throw new ImportError(DAMAGED_MESSAGE);
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecordAt(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInRange = offset + record.byteCount <= view.byteLength;
  return isInRange && view.getUint32(offset, true) === record.signature;
}

export async function isZipFile(file: ImportFile): Promise<boolean> {
  const length = Math.min(file.byteCount, LOCAL_HEADER.byteCount);
  return hasRecordAt(await readView(file, 0, length), 0, LOCAL_HEADER);
}

async function readCentralDirectory(file: ImportFile): Promise<DataView> {
  const tailLength = Math.min(file.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  let offset = tailLength - END_RECORD.byteCount;
  while (offset >= 0 && !hasRecordAt(tail, offset, END_RECORD)) offset -= 1;
  if (offset < 0) throw new ImportError(DAMAGED_MESSAGE);

  const directoryByteCount = tail.getUint32(offset + 12, true);
  checkSize('The list of files in this zip', directoryByteCount, MAX_DIRECTORY_BYTES);
  return readView(file, tail.getUint32(offset + 16, true), directoryByteCount);
}

export async function listZipEntries(file: ImportFile): Promise<ZipEntry[]> {
  checkSize('This zip', file.byteCount, MAX_ARCHIVE_BYTES);
  const view = await readCentralDirectory(file);
  const directory = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (!hasRecordAt(view, offset, CENTRAL_HEADER)) throw new ImportError(DAMAGED_MESSAGE);
    if (entries.length === MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError(`This zip holds more than ${MAX_ARCHIVE_ENTRY_COUNT} files.`);
    }
    const pathOffset = offset + CENTRAL_HEADER.byteCount;
    const pathEndOffset = pathOffset + view.getUint16(offset + 28, true);
    entries.push({
      path: strFromU8(directory.subarray(pathOffset, pathEndOffset)),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      isStored: view.getUint16(offset + 10, true) === STORED_METHOD,
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathEndOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Stops as soon as the output exceeds `byteCount`, so that a false header cannot fill memory. */
function inflateBytes(compressed: Uint8Array, byteCount: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflater.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
    }
  } catch (cause) {
    throw new ImportError(DAMAGED_MESSAGE, { cause });
  }
  return bytes.subarray(0, outputOffset);
}

/** The caller limits the entry's `byteCount` and `compressedByteCount` first. */
export async function readZipEntry(
  file: ImportFile,
  entry: ZipEntry,
): Promise<Uint8Array<ArrayBuffer>> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) throw new ImportError(DAMAGED_MESSAGE);
  const headerByteCount =
    LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await file.readBytes(
    entry.headerOffset + headerByteCount,
    entry.compressedByteCount,
  );
  const bytes = entry.isStored ? data : inflateBytes(data, entry.byteCount);
  if (bytes.length !== entry.byteCount) throw new ImportError(DAMAGED_MESSAGE);
  return bytes;
}
