import { fileURLToPath } from 'node:url';

/** The relative path is the same from `src/` and from the bundle in `dist/`. */
export const MODEL_DIRECTORY = fileURLToPath(new URL('../models', import.meta.url));
