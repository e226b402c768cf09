import { expect, test, vi } from 'vitest';
import { startTestApp } from './support/start-test-app';

test.for([
  { name: 'the signal returns', before: { isAirplaneMode: true }, after: { isAirplaneMode: false } },
  { name: 'the app returns to the foreground', before: { isInForeground: false }, after: { isInForeground: true } },
])("restarts the socket's backoff when $name", async ({ before, after }) => {
  // Every connection attempt fails in a test app, so the backoff reaches its maximum of 60 s.
  const { services } = await startTestApp();
  await vi.advanceTimersByTimeAsync(5 * 60_000);
  services.updateSettings(before);
  const openSocket = vi.spyOn(services.network, 'openSocket');

  services.updateSettings(after);
  await vi.advanceTimersByTimeAsync(2000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});
