import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { REFUSED_ADDRESS_PREFIX, type EmailMessage } from './smtpSink';

export type InboxServer = { url: string; stop: () => void };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderMessage(message: EmailMessage): string {
  const htmlPart = `<iframe sandbox title="HTML part" srcdoc="${escapeHtml(message.html)}"></iframe>`;
  return `<details name="message">
    <summary>
      <b>${escapeHtml(message.subject)}</b>
      to ${escapeHtml(message.recipients.join(', '))} at ${message.receivedAt}
    </summary>
    ${message.html ? htmlPart : ''}
    <pre>${escapeHtml(message.text)}</pre>
  </details>`;
}

function renderInbox(messages: EmailMessage[]): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <title>Salonside development inbox</title>
    <style>
      body { max-width: 760px; margin: 32px auto; font: 15px system-ui; }
      details { padding: 12px 0; border-top: 1px solid #ddd; }
      iframe { width: 100%; height: 720px; margin-top: 12px; border: 1px solid #ddd; }
      pre { white-space: pre-wrap; }
    </style>
    <h1>Inbox (${messages.length})</h1>
    <p>Reload for new messages. Addresses that start with "${REFUSED_ADDRESS_PREFIX}" are refused.</p>
    ${messages.map(renderMessage).reverse().join('')}`;
}

/** Serves `messages` as a page at / and as JSON at /messages. Port 0 selects a free port. */
export async function startInboxServer(
  port: number,
  messages: EmailMessage[],
): Promise<InboxServer> {
  const server = createServer((request, response) => {
    const isJson = request.url === '/messages';
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html');
    response.end(isJson ? JSON.stringify(messages) : renderInbox(messages));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
