import { expect, it } from 'vitest';
import { mapFramePointToPhoto } from './photo-point';

it.each([
  ['an uncropped photo', { x: 0.25, y: 0.75 }, 2, { x: 0.25, y: 0.75 }],
  ['the top left of a portrait photo', { x: 0, y: 0 }, 0.5, { x: 0, y: 0.375 }],
  ['the bottom right of a panorama', { x: 1, y: 1 }, 4, { x: 0.75, y: 1 }],
  ['a release outside the frame', { x: -0.1, y: 1.1 }, 2, { x: 0, y: 1 }],
])('maps %s in a 2:1 frame', (_description, framePoint, photoAspectRatio, expectedPoint) => {
  expect(mapFramePointToPhoto(framePoint, 2, photoAspectRatio)).toEqual(expectedPoint);
});
