export { CONTENT_ARTWORK } from './content-artwork';
export { openContent } from './open-content';
export { useContent } from './use-content';
