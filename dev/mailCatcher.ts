import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface MailCatcher {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback. A message is rejected when `onMail` throws. */
export async function startMailCatcher(
  onMail: (mail: ReceivedMail) => void | Promise<void>,
  port = 0,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '', html = '' }) => onMail({ to, subject, text, html }))
        .then(() => callback(), callback);
    },
  });
  // A sender that is killed mid-message resets its connection, which must not end this process.
  smtpServer.on('error', (error) => console.warn(`SMTP catcher: ${error.message}`));
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
