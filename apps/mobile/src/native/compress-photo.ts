import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import { MAX_PHOTO_DIMENSION_PX, PHOTO_JPEG_QUALITY } from '../services/camera';
import type { PhotoBytes } from '../services/photo-files';

export async function compressPhoto(uri: string): Promise<PhotoBytes> {
  // On iOS only the manual method always gives a JPEG.
  const outputUri = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: MAX_PHOTO_DIMENSION_PX,
    maxHeight: MAX_PHOTO_DIMENSION_PX,
    quality: PHOTO_JPEG_QUALITY,
    output: 'jpg',
  });
  const bytes = await new File(outputUri).bytes();
  // Both are temporary copies, and on Android they can be the same file.
  for (const file of [new File(outputUri), new File(uri)]) {
    if (file.exists) file.delete();
  }
  return bytes;
}
