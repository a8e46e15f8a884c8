export interface DeviceLock {
  /** Resolves with whether the phone has a passcode or biometrics. */
  isAvailable: () => Promise<boolean>;
  /** Shows the phone's own prompt, and resolves with whether the user passed it. */
  authenticateUser: () => Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setSwitcherCover: (isEnabled: boolean) => Promise<void>;
}
