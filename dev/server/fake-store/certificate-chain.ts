import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign, generateKeyPair, type GenerateKeyPairResult } from 'jose';

// Apple's library requires these extensions of the intermediate and the leaf certificate.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = Uint8Array.of(0x05, 0x00);
const VALIDITY = { notBefore: new Date('2020-01-01'), notAfter: new Date('2049-01-01') };

export interface CertificateChain {
  /** DER-encoded. */
  rootCertificate: Buffer;
  /** Returns `payload` as a JWS in the App Store's format. */
  signPayload: (payload: object) => Promise<string>;
}

interface Signer {
  certificate: X509Certificate;
  keys: GenerateKeyPairResult;
}

/** Without `issuer`, the certificate is self-signed. */
async function createSigner(
  subject: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const keys = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    ...VALIDITY,
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    extensions,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
  });
  return { certificate, keys };
}

/** The keys exist only in memory, so only a server that is given this root trusts the chain. */
export async function generateCertificateChain(): Promise<CertificateChain> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await createSigner('CN=Fake Store Root', [authorityExtension]);
  const intermediate = await createSigner(
    'CN=Fake Store Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createSigner(
    'CN=Fake Store Signing',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
