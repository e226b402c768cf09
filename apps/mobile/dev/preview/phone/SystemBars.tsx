import { type Clock, formatTime } from '@logbook/domain';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { FakeSettingsStore } from '../../fakes/fake-settings';

const SIGNAL_PATH = 'M0 27h3v4H0zM5 24.5h3V31H5zM10 22h3v9h-3zM15 19.5h3V31h-3z';
const WIFI_PATH =
  'M25 22.7a11.8 11.8 0 0 1 16.6 0l-1.5 1.5a9.7 9.7 0 0 0-13.6 0zM27.9 25.6a7.7 7.7 0 0 1 10.8 0l-1.5 1.5a5.6 5.6 0 0 0-7.8 0zM30.8 28.5a3.6 3.6 0 0 1 5 0L33.3 31z';
const AIRPLANE_PATH =
  'M42 25.3q0-1.5-3-1.5h-3.5L31 17.5h-2l2.5 6.3h-4L26 21.8h-1.7l1.2 3.5-1.2 3.5H26l1.5-2h4L29 33h2l4.5-6.2H39q3 0 3-1.5z';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The status bar and home indicator. Each is a mask over a filter that picks black or white per backdrop pixel. */
export function SystemBars({ settings, clock }: { settings: FakeSettingsStore; clock: Clock }): ReactElement {
  const { isAirplaneMode } = useStore(settings);
  const time = useSyncExternalStore(subscribeToSeconds, () => formatTime(clock.getNow()));

  return (
    <div aria-hidden>
      <svg className="glyph-masks">
        <mask fill="white" id="status-time">
          <text x="32" y="31" textAnchor="middle">
            {time}
          </text>
        </mask>
        <mask fill="white" id="status-icons">
          <path d={isAirplaneMode ? AIRPLANE_PATH : SIGNAL_PATH + WIFI_PATH} />
          <rect x="48" y="19.5" width="23" height="11.5" rx="3.5" />
          <rect x="72" y="23.25" width="1.5" height="4" rx="0.75" />
        </mask>
      </svg>
      <div className="system-glyph status-time" />
      <div className="system-glyph status-icons" />
      <div className="system-glyph home-indicator" />
    </div>
  );
}
