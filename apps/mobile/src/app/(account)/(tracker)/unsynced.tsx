export { UnsyncedScreen as default } from '../../../features/unsynced';
