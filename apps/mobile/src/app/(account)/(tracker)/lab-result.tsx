export { LabResultSheet as default } from '../../../features/labs';
