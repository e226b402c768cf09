import { formatTime, type Instant } from '@logbook/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { fetchJson } from '../dev-api';

const POLL_INTERVAL_MS = 1500;

interface MailMessage {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: Instant;
}

async function fetchMessages(): Promise<MailMessage[]> {
  const { messages } = await fetchJson<{ messages: MailMessage[] }>('GET', '/dev/mailbox');
  return messages.toSorted((first, second) => second.receivedAt.localeCompare(first.receivedAt));
}

export function MailboxPanel(): ReactElement {
  const { data: messages, error } = useQuery({
    queryKey: ['mailbox'],
    queryFn: fetchMessages,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <section className="panel list-panel">
      <h2>Mailbox</h2>
      {error && <p role="alert">{error.message}</p>}
      {messages?.length === 0 && <p className="hint">Codes for registration and password reset appear here.</p>}
      <ul>
        {messages?.map((message) => (
          <li key={message.receivedAt + message.to} title={message.text}>
            {message.code && <p className="mail-code">{message.code}</p>}
            <p>{message.subject}</p>
            <p className="hint">
              {formatTime(message.receivedAt)} · {message.to}
            </p>
          </li>
        ))}
      </ul>
    </section>
  );
}
