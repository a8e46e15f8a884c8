import { EMAIL_CODE_LIFETIME_MINUTES } from '@pcos/core';
import { createTransport } from 'nodemailer';
import { ApiError } from '../../http/api-error';
import type { EmailCodeSender } from './sign-in-providers';

const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpConfiguration {
  /** An `smtp:` or `smtps:` URL, with any credentials. */
  url: string;
  senderAddress: string;
}

export function createSmtpCodeSender({ url, senderAddress }: SmtpConfiguration): EmailCodeSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code) => {
    // The message does not name the condition, because it can appear on a lock screen.
    const message = {
      from: senderAddress,
      to: email,
      subject: `Your sign-in code is ${code}`,
      text: [
        `Enter ${code} in the app to sign in. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for a code, you can ignore this email.",
      ].join('\n\n'),
    };
    await transport.sendMail(message).catch((error: unknown) => {
      // An SMTP reply can quote the recipient, so only the error's code is kept.
      const reason = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
      throw new ApiError('service_unavailable', `Sending the code over SMTP failed: ${reason}`);
    });
  };
}
