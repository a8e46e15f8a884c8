import type { PhotoPoint } from '@pcos/core';
import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import type { TensorValue } from './tensor-values';

const CHANNEL_COUNT = 3;
/** The side of the training photos. Sharper input is reduced to it, so that it looks like them. */
const DISH_SOURCE_SIZE_PX = 224;
const DISH_VIEW_SIZE_PX = 299;

/** Decoded RGB pixels. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
}

function openBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function resizeBitmap(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  return toBitmap(openBitmap(bitmap).resize(width, height, { fit: 'fill' }));
}

export async function decodePhoto(photo: Uint8Array): Promise<Bitmap> {
  try {
    return await toBitmap(sharp(photo).removeAlpha().toColourspace('srgb'));
  } catch (cause) {
    throw new Error(`Invalid photo of ${photo.length} bytes: not a decodable image`, { cause });
  }
}

export async function createDishView(photo: Bitmap): Promise<Bitmap> {
  const source = await resizeBitmap(photo, DISH_SOURCE_SIZE_PX, DISH_SOURCE_SIZE_PX);
  return resizeBitmap(source, DISH_VIEW_SIZE_PX, DISH_VIEW_SIZE_PX);
}

export function toPixelTensor({ data, width, height }: Bitmap): TensorValue {
  return { data, dims: [1, height, width, CHANNEL_COUNT] };
}

/** Returns the dish view of a square around `point` whose side is a share of the shorter side. */
export async function createRegionView(
  photo: Bitmap,
  point: PhotoPoint,
  sideShare: number,
): Promise<Bitmap> {
  const side = Math.ceil(sideShare * Math.min(photo.width, photo.height));
  const left = clamp(Math.round(point.x * photo.width - side / 2), 0, photo.width - side);
  const top = clamp(Math.round(point.y * photo.height - side / 2), 0, photo.height - side);
  const region = openBitmap(photo).extract({ left, top, width: side, height: side });
  return createDishView(await toBitmap(region));
}
