import { generateKeyPairSync } from 'node:crypto';
import { TRIAL_PRODUCT_ID } from '@pcos/core';
import { createAppStore, type AppStore } from '@pcos/server';
import { memoize } from 'es-toolkit';
import { jwtVerify } from 'jose';
import { generateCertificateChain, type CertificateChain } from './certificate-chain';
import type { FakeCustomer, FakePurchase, FakeTransaction } from './protocol';
import { buildTransactionPayload, FAKE_APP } from './transaction-payload';

export interface FakeStore extends CertificateChain {
  /** The server's real verifier, configured to trust this store's root certificate. */
  appStore: AppStore;
  getCustomer: (customerId: string) => FakeCustomer;
  sellProduct: (
    customerId: string,
    purchase: FakePurchase,
    now: number,
  ) => Promise<FakeTransaction>;
}

/** Replaces the App Store. Its customers and keys last until the process ends. */
export async function createFakeStore(): Promise<FakeStore> {
  const chain = await generateCertificateChain();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const getCustomer = memoize<FakeStore['getCustomer']>(() => ({
    isTrialEligible: true,
    transactions: [],
  }));

  async function isTrialAllowed(customerId: string, purchase: FakePurchase): Promise<boolean> {
    if (purchase.productId !== TRIAL_PRODUCT_ID) return false;
    if (purchase.trialOverride === null) return getCustomer(customerId).isTrialEligible;
    const { payload } = await jwtVerify(purchase.trialOverride, publicKey, {
      audience: 'introductory-offer-eligibility',
    });
    if (payload.transactionId !== customerId || payload.productId !== purchase.productId) {
      throw new Error(`trialOverride is not for customer ${customerId} and ${purchase.productId}`);
    }
    return payload.allowIntroductoryOffer === true;
  }

  return {
    ...chain,
    getCustomer,
    appStore: createAppStore({
      ...FAKE_APP,
      rootCertificates: [chain.rootCertificate],
      isOcspEnabled: false,
      issuerId: 'fake-issuer',
      keyId: 'fake-key',
      privateKey,
      legacyProductIds: ['legacy_monthly'],
      lifetimeProductIds: ['lifetime'],
    }),
    async sellProduct(customerId, purchase, now) {
      const isTrial = await isTrialAllowed(customerId, purchase);
      const payload = buildTransactionPayload({ ...purchase, purchasedAt: now, isTrial });
      const signedTransaction = await chain.signPayload(payload);
      const transaction = { id: payload.transactionId, signedTransaction, isFinished: false };
      const customer = getCustomer(customerId);
      customer.transactions.push(transaction);
      if (isTrial) customer.isTrialEligible = false;
      return transaction;
    },
  };
}
