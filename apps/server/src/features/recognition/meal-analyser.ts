import type { DetectedItem, PhotoPoint } from '@pcos/core';

/** One of the user's earlier photos whose meal they confirmed. */
export interface ConfirmedPhoto {
  mealId: string;
  /** The `features` of that photo's analysis. */
  features: Uint8Array;
}

export interface MealHistory {
  /** Most recent first. */
  confirmedPhotos: ConfirmedPhoto[];
  /** The food identifiers of each recent confirmed meal, with or without a photo, by meal ID. */
  foodIdsByMealId: Map<string, string[]>;
}

export interface AnalysisRequest {
  /** An upright JPEG. */
  photo: Uint8Array;
  history: MealHistory;
  signal: AbortSignal;
}

export interface PhotoAnalysis {
  /** Most prominent first; empty when the photo shows no food. */
  items: DetectedItem[];
  /** An opaque description of the photo, to pass back in later histories. */
  features: Uint8Array;
  similarMealId: string | null;
}

export interface MealAnalyser {
  analysePhoto: (request: AnalysisRequest) => Promise<PhotoAnalysis>;
  /** Resolves with the food around `point`, or `null` when there is none. */
  identifyRegion: (request: AnalysisRequest, point: PhotoPoint) => Promise<DetectedItem | null>;
  close: () => Promise<void>;
}
