import { fileURLToPath } from 'node:url';

/** The relative path is the same from `src/` and from the bundle in `dist/`. */
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));
