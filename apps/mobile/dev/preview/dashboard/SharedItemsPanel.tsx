import { type ReactElement, useEffect, useState } from 'react';
import type { SharedItem } from '../../fakes/fake-share-sheet';
import { SHARE_CHANNEL_NAME } from '../phone-protocol';

interface SharedItemRow {
  id: string;
  label: string;
  objectUrl?: string;
}

function createRow(item: SharedItem): SharedItemRow {
  const id = crypto.randomUUID();
  if ('text' in item) return { id, label: item.text };
  const objectUrl = URL.createObjectURL(new Blob([item.bytes], { type: item.mimeType }));
  return { id, label: item.filePath.replace(/.*\//, ''), objectUrl };
}

export function SharedItemsPanel(): ReactElement {
  const [rows, setRows] = useState<SharedItemRow[]>([]);

  useEffect(() => {
    const channel = new BroadcastChannel(SHARE_CHANNEL_NAME);
    channel.onmessage = (event: MessageEvent<SharedItem>) => {
      const row = createRow(event.data);
      setRows((previousRows) => [row, ...previousRows]);
    };
    return () => channel.close();
  }, []);

  return (
    <section className="panel list-panel">
      <h2>Shared files</h2>
      {rows.length === 0 && <p className="hint">Exports and texts that a phone shares appear here.</p>}
      <ul>
        {rows.map(({ id, label, objectUrl }) => (
          <li key={id}>
            <p>{label}</p>
            {objectUrl && (
              <p>
                <a href={objectUrl} target="_blank">
                  Open
                </a>{' '}
                ·{' '}
                <a href={objectUrl} download={label}>
                  Download
                </a>
              </p>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
