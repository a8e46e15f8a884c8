export { finishRestore } from './finish-restore';
