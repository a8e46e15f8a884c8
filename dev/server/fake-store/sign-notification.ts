import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { CertificateChain } from './certificate-chain';
import { FAKE_APP } from './transaction-payload';

export interface StoreNotification {
  type: string;
  subtype?: string;
  /** Also the `signedDate` of the nested payloads. */
  signedAt: number;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

/** Returns the `signedPayload` of an App Store Server Notification. */
export async function signNotification(
  { signPayload }: CertificateChain,
  { type, subtype, signedAt, transaction, renewalInfo }: StoreNotification,
): Promise<string> {
  const { environment, originalTransactionId } = transaction;
  const renewalDefaults = { environment, originalTransactionId, autoRenewStatus: 1 };
  return signPayload({
    notificationType: type,
    subtype,
    notificationUUID: crypto.randomUUID(),
    version: '2.0',
    signedDate: signedAt,
    data: {
      bundleId: FAKE_APP.bundleId,
      // Sandbox notifications have no `appAppleId`.
      appAppleId: environment === 'Production' ? FAKE_APP.appAppleId : undefined,
      environment,
      signedTransactionInfo: await signPayload({ ...transaction, signedDate: signedAt }),
      signedRenewalInfo: transaction.expiresDate
        ? await signPayload({ ...renewalDefaults, ...renewalInfo, signedDate: signedAt })
        : undefined,
    },
  });
}
