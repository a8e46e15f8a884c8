import { X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import {
  hasAnyVariable,
  parseVariables,
  privateKeySchema,
  splitList,
  type Environment,
} from '../../configuration';
import type { RetiredProducts } from './product-catalogue';

export interface AppStoreConfiguration extends RetiredProducts {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  // The In-App Purchase key of App Store Connect.
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const productIdsSchema = z.string().transform(splitList).default([]);

// Each message completes the phrase "expected ...".
const appStoreSchema = z.object({
  APP_STORE_ROOT_CERTIFICATES: z.string('file paths, separated by commas').transform(splitList),
  APP_STORE_APP_ID: z.coerce.number("the app's numeric Apple ID").int().positive(),
  APP_STORE_ISSUER_ID: z.string('the issuer ID of the In-App Purchase key'),
  APP_STORE_KEY_ID: z.string('the ID of the In-App Purchase key'),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_LEGACY_PRODUCT_IDS: productIdsSchema,
  APP_STORE_LIFETIME_PRODUCT_IDS: productIdsSchema,
});

const variablesSchema = appStoreSchema.extend({
  APPLE_BUNDLE_ID: z.string("the app's bundle identifier"),
});

function readCertificate(path: string): Buffer {
  try {
    return new X509Certificate(readFileSync(path)).raw;
  } catch (cause) {
    throw new Error(
      `Invalid APP_STORE_ROOT_CERTIFICATES path "${path}": expected a DER or PEM certificate`,
      { cause },
    );
  }
}

/** Returns `undefined` when no `APP_STORE_*` variable is set. */
export function readAppStoreConfiguration(
  environment: Environment,
): AppStoreConfiguration | undefined {
  if (!hasAnyVariable(appStoreSchema, environment)) return undefined;
  const variables = parseVariables(variablesSchema, environment);
  return {
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATES.map(readCertificate),
    bundleId: variables.APPLE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
    legacyProductIds: variables.APP_STORE_LEGACY_PRODUCT_IDS,
    lifetimeProductIds: variables.APP_STORE_LIFETIME_PRODUCT_IDS,
  };
}
