import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createPersistentSettings } from '../create-persistent-settings';
import { formatPhonePath } from '../phone-protocol';
import { PhoneSettingsForm } from './PhoneSettingsForm';
import { SelectField } from './SelectField';

const ACCOUNT_OPTIONS = [
  ['owner@example.com', 'Owner'],
  ['manager@example.com', 'Manager'],
  ['worker@example.com', 'Worker'],
  ['', 'New user'],
] as const;

function restartApp(frame: HTMLIFrameElement | null): void {
  frame?.contentWindow?.location.reload();
}

/** One phone frame with its controls. Each account and each reinstall has its own storage. */
export function PhoneColumn({
  side,
  initialAccount,
}: {
  side: 'left' | 'right';
  initialAccount: string;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [installation] = useState(() =>
    createStore(persist(() => ({ account: initialAccount, installCount: 1 }), { name: `${side}:installation` })),
  );
  const { account, installCount } = useStore(installation);
  const phone = `${side}-${account.split('@')[0]}-${installCount}`;
  const settings = useMemo(() => createPersistentSettings(phone), [phone]);

  return (
    <section className={`phone-column ${side}`} aria-label={`${side} phone`}>
      <div className="panel">
        <h2>{side} phone</h2>
        <p className="hint">{account || 'Starts signed out, for registration'}</p>
        <SelectField
          label="Account"
          options={ACCOUNT_OPTIONS}
          value={account}
          onChange={(value) => installation.setState({ account: value })}
        />
        <PhoneSettingsForm settings={settings} />
        <div className="button-row">
          <button onClick={() => restartApp(frameRef.current)}>Restart app</button>
          <button onClick={() => installation.setState({ installCount: installCount + 1 })}>Reinstall</button>
        </div>
      </div>
      <div className="phone-frame">
        <iframe key={phone} ref={frameRef} title={`${side} phone`} src={formatPhonePath({ phone, account })} />
      </div>
    </section>
  );
}
