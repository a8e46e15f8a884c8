import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_PATTERN = /^Subject: .*?(\d+)\r?$/m;

export interface ReceivedCode {
  recipient: string;
  code: string;
}

export interface LocalSmtpServer {
  url: string;
  close: () => Promise<void>;
}

/** Starts an SMTP server on the loopback interface that delivers nothing and reports each code. */
export async function startSmtpServer(
  onCode: (receivedCode: ReceivedCode) => void,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => {
      text(stream).then((message) => {
        const code = CODE_PATTERN.exec(message)?.[1] ?? '';
        for (const { address } of session.envelope.rcptTo) onCode({ recipient: address, code });
        done();
      }, done);
    },
  });
  const server = smtpServer.listen(0, HOST);
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');

  return {
    url: `smtp://${HOST}:${address.port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
