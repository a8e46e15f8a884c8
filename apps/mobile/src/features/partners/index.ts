export { EnterCodeScreen } from './enter-code-screen';
export { InviteLinkScreen } from './invite-link-screen';
export { LinkScreen } from './link-screen';
export { NewInviteScreen } from './new-invite-screen';
export { OnboardingGate, PartnerEntryButton } from './onboarding-gate';
export { PartnerSection } from './partner-section';
export { PartnerViewScreen } from './partner-view-screen';
export { useOpenPendingInvite } from './pending-invite';
export { SharingScreen } from './sharing-screen';
