import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { REFUSED_ADDRESS_PREFIX, type EmailMessage } from '../../dev/mail/smtpSink';
import { createApiClient } from '../../dev/scripts/apiClient';
import { getServerUrl } from './environment';

/** The SMTP sink answers 550 to this recipient. */
export const REFUSED_EMAIL_ADDRESS = `${REFUSED_ADDRESS_PREFIX}@example.com`;

/** Tests share one sink, so each sends to an address of its own. */
export function createEmailAddress(): string {
  return `customer-${randomUUID().slice(0, 8)}@example.com`;
}

export async function listEmails(recipient: string): Promise<EmailMessage[]> {
  const messages = await createApiClient(getServerUrl('INBOX_URL')).get<EmailMessage[]>(
    '/messages',
  );
  return messages.filter(message => message.recipients.includes(recipient));
}

export async function waitForEmail(recipient: string): Promise<EmailMessage> {
  await expect.poll(() => listEmails(recipient)).not.toHaveLength(0);
  const [message] = await listEmails(recipient);
  return message;
}
