export { TrackerLayout as default } from '../../../features/navigation';
