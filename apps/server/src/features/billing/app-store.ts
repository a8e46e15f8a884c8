import {
  Environment,
  IntroductoryOfferEligibilitySignatureCreator,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { TRIAL_PRODUCT_ID } from '@pcos/core';
import { ApiError } from '../../http/api-error';
import type { AppStoreConfiguration } from './app-store-configuration';
import { parseRenewalInfo, parseTransaction, type PurchaseUpdate } from './purchase-update';

/** How a Production verifier rejects a sandbox transaction and a sandbox notification. */
const SANDBOX_PAYLOAD_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

interface AppStoreOptions extends AppStoreConfiguration {
  /** Checks certificate revocation over OCSP. Signatures and chains are checked either way. */
  isOcspEnabled: boolean;
}

/** Both verifying methods resolve with `null` for a valid payload about no known product. */
export interface AppStore {
  verifyTransaction: (signedTransaction: string) => Promise<PurchaseUpdate | null>;
  verifyNotification: (signedPayload: string) => Promise<PurchaseUpdate | null>;
  signTrialOverride: (appTransactionId: string) => string;
}

interface DecodedPayloads {
  transaction?: JWSTransactionDecodedPayload;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

type Decoder = (verifier: SignedDataVerifier) => Promise<DecodedPayloads>;

/** Verifying a notification does not verify the JWS strings nested in it. */
async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<DecodedPayloads> {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return {};
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  if (!data.signedRenewalInfo) return { transaction };
  const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  return { transaction, renewalInfo };
}

function isSandboxPayloadError(error: unknown): boolean {
  return error instanceof VerificationException && SANDBOX_PAYLOAD_STATUSES.includes(error.status);
}

function throwApiError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new ApiError(
    isRetryable ? 'service_unavailable' : 'invalid_transaction',
    `App Store verification failed with status ${VerificationStatus[error.status]}`,
  );
}

export function createAppStore(options: AppStoreOptions): AppStore {
  const { rootCertificates, isOcspEnabled, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, isOcspEnabled, environment, bundleId, appAppleId);
  // The library skips signature checks for Xcode and LocalTesting, so the environment is never an
  // option. App Review buys in the sandbox from the production server, so both are needed.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);
  const overrideSigner = new IntroductoryOfferEligibilitySignatureCreator(
    options.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    options.keyId,
    options.issuerId,
    bundleId,
  );

  async function verifyPayloads(decodePayloads: Decoder): Promise<PurchaseUpdate | null> {
    const { transaction, renewalInfo } = await decodePayloads(productionVerifier)
      .catch((error: unknown) => {
        if (!isSandboxPayloadError(error)) throw error;
        return decodePayloads(sandboxVerifier);
      })
      .catch(throwApiError);
    const update = parseTransaction(transaction, options);
    return update && { ...update, renewal: parseRenewalInfo(renewalInfo) };
  }

  return {
    verifyTransaction: (signedTransaction) =>
      verifyPayloads(async (verifier) => ({
        transaction: await verifier.verifyAndDecodeTransaction(signedTransaction),
      })),
    verifyNotification: (signedPayload) =>
      verifyPayloads((verifier) => decodeNotification(verifier, signedPayload)),
    signTrialOverride: (appTransactionId) =>
      overrideSigner.createSignature(TRIAL_PRODUCT_ID, false, appTransactionId),
  };
}
