import type { Membership } from '@logbook/domain';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { invalidateQueriesOnChange } from '../data/query-client';
import { RuntimeContext } from '../data/runtime-context';
import { ShiftReminder } from '../features/attendance/ShiftReminder';
import { useSessionManager } from '../features/auth/session-context';
import { DictationContext } from '../features/log/dictation/dictation-context';
import { RecordingOverlay } from '../features/log/recording/RecordingOverlay';
import { usePlatform } from '../platform/platform-context';
import { MemberNavigator } from './MemberNavigator';
import { type MemberServices, startMemberServices } from './start-member-services';

/** The app of one signed-in member. Unmounting it stops their sync and closes their database. */
export function MemberApp({ token, companyId, uid }: Membership & { token: string }): ReactElement | undefined {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const { expireSession } = useSessionManager();
  const [services, setServices] = useState<MemberServices>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    async function startServices(): Promise<MemberServices> {
      const started = await startMemberServices(
        platform,
        { companyId, uid },
        { token, onUnauthenticated: () => expireSession(token) },
      );
      invalidateQueriesOnChange(queryClient, started.runtime.store);
      setServices(started);
      return started;
    }

    const startup = startServices().catch((cause: unknown) =>
      setStartError(new Error('startMemberServices failed', { cause })),
    );
    return () => {
      queryClient.removeQueries({ queryKey: [uid] });
      void startup.then((started) => started?.stop());
    };
  }, [platform, queryClient, expireSession, token, companyId, uid]);

  if (startError) throw startError;

  return (
    services && (
      <RuntimeContext value={services.runtime}>
        <DictationContext value={services.dictation}>
          <MemberNavigator />
          <RecordingOverlay />
          <ShiftReminder />
        </DictationContext>
      </RuntimeContext>
    )
  );
}
