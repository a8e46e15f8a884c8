export { UnsyncedScreen } from './unsynced-screen';
