import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

export const CHANNEL_COUNT = 3;

/** The format of the training photos. Input is reduced to it, so that it looks like them. */
const DISH_SOURCE = { sizePx: 224, jpegQuality: 74 };
const PLATE_SOURCE_SHORTER_SIDE_PX = 320;

const DISH_VIEW_SIZE_PX = 299;
const SMALL_VIEW_SIZE_PX = 235;
const LARGE_VIEW_SIZE_PX = 363;
/** The geometric mean of the plate view's width and height. */
const PLATE_VIEW_SIZE_PX = 491;
const MAX_PLATE_ASPECT_RATIO = 3;
/** The backbone's unpadded strides drop no pixels when a side is `stride * n + remainder`. */
const BACKBONE_GRID = { stride: 32, remainder: 11 };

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

export function resizeBitmap(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  return toBitmap(openBitmap(bitmap).resize(width, height, { fit: 'fill' }));
}

export async function decodePhoto(photo: Uint8Array): Promise<Bitmap> {
  try {
    return await toBitmap(sharp(photo).removeAlpha().toColourspace('srgb'));
  } catch (cause) {
    throw new Error(`Invalid photo of ${photo.length} bytes: not a decodable image`, { cause });
  }
}

async function reduceToDishSource(photo: Bitmap): Promise<Bitmap> {
  const { sizePx, jpegQuality } = DISH_SOURCE;
  if (photo.width === sizePx && photo.height === sizePx) return photo;
  const square = openBitmap(photo).resize(sizePx, sizePx, { fit: 'cover' });
  return decodePhoto(await square.jpeg({ quality: jpegQuality }).toBuffer());
}

function mirrorBitmap(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  return toBitmap(openBitmap(bitmap).resize(width, height).flop());
}

/** Returns the views that the heads train on: the central square, and a smaller mirror image. */
export async function createTrainingViews(photo: Bitmap): Promise<[Bitmap, Bitmap]> {
  const source = await reduceToDishSource(photo);
  return Promise.all([
    resizeBitmap(source, DISH_VIEW_SIZE_PX, DISH_VIEW_SIZE_PX),
    mirrorBitmap(source, SMALL_VIEW_SIZE_PX, SMALL_VIEW_SIZE_PX),
  ]);
}

/** Returns the training views after a larger one, which takes about as long as both together. */
export async function createDishViews(photo: Bitmap): Promise<Bitmap[]> {
  const source = await reduceToDishSource(photo);
  return [
    await mirrorBitmap(source, LARGE_VIEW_SIZE_PX, LARGE_VIEW_SIZE_PX),
    ...(await createTrainingViews(source)),
  ];
}

function roundToBackboneGrid(sizePx: number): number {
  const { stride, remainder } = BACKBONE_GRID;
  return Math.round((sizePx - remainder) / stride) * stride + remainder;
}

/** Returns all of `photo`, large enough to show the small foods of a plate. */
export async function createPlateView(photo: Bitmap): Promise<Bitmap> {
  const sidePx = PLATE_SOURCE_SHORTER_SIDE_PX;
  const source = await toBitmap(
    openBitmap(photo).resize(sidePx, sidePx, { fit: 'outside', withoutEnlargement: true }),
  );
  const stretch = Math.sqrt(
    clamp(photo.width / photo.height, 1 / MAX_PLATE_ASPECT_RATIO, MAX_PLATE_ASPECT_RATIO),
  );
  const width = roundToBackboneGrid(PLATE_VIEW_SIZE_PX * stretch);
  return resizeBitmap(source, width, roundToBackboneGrid(PLATE_VIEW_SIZE_PX / stretch));
}
