/** The published apps that open invite links. A platform without a value is not advertised. */
export interface AppLinks {
  /** The Apple team ID and the bundle identifier, joined by a full stop. */
  appleAppId?: string;
  appStoreUrl?: string;
  android?: { packageName: string; certificateFingerprints: string[] };
}
