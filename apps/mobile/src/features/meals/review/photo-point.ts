import type { PhotoPoint } from '@pcos/core';
import { clamp } from 'es-toolkit';

/**
 * Maps a point of a frame to the photo that covers it, centred and cropped. Both points are
 * fractions, and both aspect ratios are width over height.
 */
export function mapFramePointToPhoto(
  framePoint: PhotoPoint,
  frameAspectRatio: number,
  photoAspectRatio: number,
): PhotoPoint {
  const mapAxis = (fraction: number, visibleFraction: number): number =>
    clamp(0.5 + (fraction - 0.5) * Math.min(visibleFraction, 1), 0, 1);
  return {
    x: mapAxis(framePoint.x, frameAspectRatio / photoAspectRatio),
    y: mapAxis(framePoint.y, photoAspectRatio / frameAspectRatio),
  };
}
