export { LegalLinks } from './legal-links';
export { PrivacyScreen } from './privacy-screen';
