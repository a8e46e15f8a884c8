import { compactDecrypt } from 'jose';
import { postAppleForm, type AppleClientOptions } from './apple-client';
import type { TokenRevoker } from './sign-in-providers';

export function createAppleTokenRevoker(options: AppleClientOptions): TokenRevoker {
  return async (encryptedRefreshToken) => {
    const { plaintext } = await compactDecrypt(encryptedRefreshToken, options.tokenEncryptionKey);
    const response = await postAppleForm(options, '/auth/revoke', {
      token: Buffer.from(plaintext).toString(),
      token_type_hint: 'refresh_token',
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`Apple's revocation endpoint returned status ${response.status}`);
    }
  };
}
