export { CaptureScreen as default } from '../../../../features/meals';
