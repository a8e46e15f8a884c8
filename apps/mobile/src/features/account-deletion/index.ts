export { DeleteAccountRow } from './delete-account-row';
export { DeleteAccountScreen } from './delete-account-screen';
