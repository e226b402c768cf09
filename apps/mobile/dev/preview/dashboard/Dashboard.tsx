import type { ReactElement } from 'react';
import appIconUrl from '../../../assets/app-icon.svg';
import { DEMO_PASSWORD } from '../dev-api';
import { FaultsPanel } from './FaultsPanel';
import { MailboxPanel } from './MailboxPanel';
import { PhoneColumn } from './PhoneColumn';
import { SharedItemsPanel } from './SharedItemsPanel';

export function Dashboard(): ReactElement {
  return (
    <>
      <header>
        <img src={appIconUrl} alt="" />
        <h1>Stavebný denník</h1>
        <p>
          Development preview · the demo accounts’ password is <strong>{DEMO_PASSWORD}</strong>
        </p>
      </header>
      <main>
        <PhoneColumn side="left" initialAccount="manager@example.com" />
        <PhoneColumn side="right" initialAccount="worker@example.com" />
        <aside>
          <FaultsPanel />
          <MailboxPanel />
          <SharedItemsPanel />
        </aside>
      </main>
    </>
  );
}
