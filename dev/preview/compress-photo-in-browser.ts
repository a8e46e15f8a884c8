import { MAX_PHOTO_DIMENSION_PX, PHOTO_JPEG_QUALITY } from '@pcos/mobile/src/services/camera';
import type { PhotoBytes } from '@pcos/mobile/src/services/photo-files';

export async function compressPhotoInBrowser(uri: string): Promise<PhotoBytes> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, MAX_PHOTO_DIMENSION_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
