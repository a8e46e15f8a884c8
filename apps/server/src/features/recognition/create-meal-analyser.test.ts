import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { detectedItemSchema, type DetectedItem } from '@pcos/core';
import { getFood } from '@pcos/foods';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createMealAnalyser } from './create-meal-analyser';
import type { AnalysisRequest, MealAnalyser } from './meal-analyser';
import { NON_FOOD_LABEL, readManifest } from './model-files';
import releasedFeatures from './released-features.json';

const MODEL_DIRECTORY = fileURLToPath(new URL('../../../models', import.meta.url));
const PICTURE_SIZE_PX = 400;
const EMOJI = { banana: '1f34c', coffee: '2615', camera: '1f4f7' };

/** Returns a JPEG of the emoji pictures side by side. */
async function createPhoto(...names: (keyof typeof EMOJI)[]): Promise<Buffer> {
  const { resolve } = createRequire(import.meta.url);
  const pictures = await Promise.all(
    names.map(async (name, index) => ({
      input: await sharp(resolve(`@lobehub/fluent-emoji-3d/assets/${EMOJI[name]}.webp`))
        .resize(PICTURE_SIZE_PX)
        .toBuffer(),
      left: index * PICTURE_SIZE_PX,
      top: 0,
    })),
  );
  return createBlankImage(names.length * PICTURE_SIZE_PX, PICTURE_SIZE_PX)
    .composite(pictures)
    .jpeg()
    .toBuffer();
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function buildRequest(
  photo: Uint8Array,
  overrides: Partial<AnalysisRequest> = {},
): AnalysisRequest {
  const history = { confirmedPhotos: [], foodIdsByMealId: new Map() };
  return { photo, history, signal: new AbortController().signal, ...overrides };
}

/** The pictures are illustrations, for which the model's first guess is unreliable. */
function listSuggestions(item: DetectedItem | null | undefined): (string | null)[] {
  return item ? [item.foodId, ...item.alternativeFoodIds] : [];
}

let analyser: MealAnalyser;

beforeAll(async () => {
  analyser = await createMealAnalyser({ modelDirectory: MODEL_DIRECTORY });
});

afterAll(() => analyser.close());

describe('createMealAnalyser', () => {
  it('rejects a modelDirectory without a model', async () => {
    await expect(createMealAnalyser({ modelDirectory: 'missing' })).rejects.toThrow(
      'Invalid modelDirectory',
    );
  });

  it('has a food in the nutrition table for every label', async () => {
    const { labels } = await readManifest(MODEL_DIRECTORY);

    expect(labels.filter((label) => !getFood(label))).toEqual([NON_FOOD_LABEL]);
  });
});

describe('analysePhoto', () => {
  it('returns one valid item for a single food', async () => {
    const { items } = await analyser.analysePhoto(buildRequest(await createPhoto('coffee')));

    expect(detectedItemSchema.array().parse(items)).toHaveLength(1);
  });

  it('suggests the food in the photo', async () => {
    const { items } = await analyser.analysePhoto(buildRequest(await createPhoto('coffee')));

    expect(listSuggestions(items[0])).toContain('coffee');
  });

  it('returns no items for an object that is not food', async () => {
    const { items } = await analyser.analysePhoto(buildRequest(await createPhoto('camera')));

    expect(items).toEqual([]);
  });

  it.each([
    [1, 1],
    [1280, 2],
    [640, 480],
  ])('returns no items for a blank photo of %i by %i px', async (width, height) => {
    const photo = await createBlankImage(width, height).jpeg().toBuffer();

    const { items } = await analyser.analysePhoto(buildRequest(photo));

    expect(items).toEqual([]);
  });

  it('offers the earlier meal whose photo is close', async () => {
    const [coffee, banana] = await Promise.all([createPhoto('coffee'), createPhoto('banana')]);
    const confirmedPhotos = await Promise.all(
      Object.entries({ coffee, banana }).map(async ([mealId, photo]) => {
        const { features } = await analyser.analysePhoto(buildRequest(photo));
        return { mealId, features };
      }),
    );
    const history = { confirmedPhotos, foodIdsByMealId: new Map() };
    const turnedBanana = await sharp(banana).rotate(10, { background: 'white' }).toBuffer();

    const { similarMealId } = await analyser.analysePhoto(buildRequest(turnedBanana, { history }));

    expect(similarMealId).toBe('banana');
  });

  it.each(['banana', 'coffee'] as const)(
    'offers the %s meal from features that the first release stored',
    async (name) => {
      const confirmedPhotos = Object.entries(releasedFeatures).map(([mealId, base64]) => ({
        mealId,
        features: Buffer.from(base64, 'base64'),
      }));
      const history = { confirmedPhotos, foodIdsByMealId: new Map() };

      const analysis = await analyser.analysePhoto(
        buildRequest(await createPhoto(name), { history }),
      );

      expect(analysis.similarMealId).toBe(name);
    },
  );

  it('rejects bytes that are not an image', async () => {
    await expect(analyser.analysePhoto(buildRequest(Uint8Array.of(1, 2, 3)))).rejects.toThrow(
      'Invalid photo of 3 bytes',
    );
  });

  it("rejects with the signal's reason when aborted", async () => {
    const controller = new AbortController();
    const request = buildRequest(await createPhoto('coffee'), { signal: controller.signal });

    const analysis = analyser.analysePhoto(request);
    controller.abort(new Error('Timeout'));

    await expect(analysis).rejects.toThrow('Timeout');
  });
});

describe('identifyRegion', () => {
  it.each([
    [0.22, 'banana'],
    [0.75, 'coffee'],
  ])('suggests, at x = %f, %s', async (x, foodId) => {
    const request = buildRequest(await createPhoto('banana', 'coffee'));

    const item = await analyser.identifyRegion(request, { x, y: 0.6 });

    expect(listSuggestions(item)).toContain(foodId);
  });

  it('returns null for an empty corner', async () => {
    const request = buildRequest(await createBlankImage(640, 480).jpeg().toBuffer());

    expect(await analyser.identifyRegion(request, { x: 1, y: 1 })).toBeNull();
  });
});
