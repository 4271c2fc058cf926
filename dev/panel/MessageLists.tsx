import type { ReactNode } from 'react';

import type { RecordedEmail, RecordedPush } from '../preview/devApi';
import { useDevList } from './useDevList';

const MAX_MESSAGE_COUNT = 5;

type Message = { title: string; detail: string; onOpen: () => void };

function MessageList({ heading, messages }: { heading: string; messages: Message[] }): ReactNode {
  const latestMessages = messages.slice(-MAX_MESSAGE_COUNT).reverse();
  return (
    <section className="card">
      <h2>{heading}</h2>
      {messages.length === 0 && <small>None yet</small>}
      {latestMessages.map(({ title, detail, onOpen }, index) => (
        <button key={index} className="list-item" onClick={onOpen}>
          {title}
          <small>{detail}</small>
        </button>
      ))}
    </section>
  );
}

export function EmailList(): ReactNode {
  const messages = useDevList<RecordedEmail>('emails').map(({ subject, to, html }) => ({
    title: subject,
    detail: to,
    onOpen: () => window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
  }));
  return <MessageList heading="Latest emails" messages={messages} />;
}

export function PushList(): ReactNode {
  const messages = useDevList<RecordedPush>('pushes').map(({ title, body, data }) => ({
    title,
    detail: body,
    onOpen: () => window.location.assign(`/f/${data.fixtureId}`),
  }));
  return <MessageList heading="Latest pushes" messages={messages} />;
}
