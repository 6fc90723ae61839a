import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The sink answers 550 to a recipient whose address starts with this. */
export const REFUSED_ADDRESS_PREFIX = 'refuse';

export type EmailMessage = {
  /** The envelope's recipients, which include any that the headers do not show. */
  recipients: string[];
  sender: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
};

export type SmtpSink = {
  port: number;
  messages: EmailMessage[];
  stop: () => Promise<void>;
};

function toEmailMessage(mail: ParsedMail, recipients: string[]): EmailMessage {
  return {
    recipients,
    sender: mail.from?.text ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    receivedAt: new Date().toISOString(),
  };
}

/** Starts a loopback SMTP server that keeps messages in memory. Port 0 selects a free port. */
export async function startSmtpSink(port: number): Promise<SmtpSink> {
  const messages: EmailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.toLowerCase().startsWith(REFUSED_ADDRESS_PREFIX);
      callback(isRefused ? new Error(`Mailbox ${address} is unavailable`) : undefined);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(mail => {
        messages.push(toEmailMessage(mail, recipients));
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.error(`SMTP sink: ${error.message}`));

  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
