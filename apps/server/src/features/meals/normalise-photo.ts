import type { AnalysisFailureReason } from '@pcos/core';
import sharp from 'sharp';

const MAX_SIDE_PIXELS = 1280;
/** Admits the 48 and 50 megapixel modes of phone cameras. */
const MAX_INPUT_PIXEL_COUNT = 52_000_000;
const JPEG_QUALITY = 85;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);

export type NormalisedPhoto =
  { jpeg: Buffer; failureReason: null } | { jpeg: null; failureReason: AnalysisFailureReason };

/** Re-encodes `upload` as an upright JPEG without metadata, or gives the reason that it cannot. */
export async function normalisePhoto(upload: Buffer): Promise<NormalisedPhoto> {
  try {
    // Reading the header decodes no pixels, so an image bomb is refused before it costs memory.
    const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
    const { format, width, height } = await image.metadata();
    if (!ACCEPTED_FORMATS.has(format)) return { jpeg: null, failureReason: 'unreadable_photo' };
    if (width * height > MAX_INPUT_PIXEL_COUNT) {
      return { jpeg: null, failureReason: 'photo_too_large' };
    }

    const jpeg = await image
      .autoOrient()
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimised Huffman tables would save about 5 % of the size and nearly double the time.
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toBuffer();
    return { jpeg, failureReason: null };
  } catch {
    return { jpeg: null, failureReason: 'unreadable_photo' };
  }
}
