import type { Instant, LocationFix, Project, Shift } from '@logbook/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { usePermissionRequest } from '../../ui/sheets/use-permission-request';
import { useCurrentMember } from '../members/current-member';
import { findLocationFix } from '../projects/find-location-fix';
import { NoFixSheet } from './NoFixSheet';
import { OffSiteSheet } from './OffSiteSheet';
import { checkIn } from './shift-actions';

export interface CheckInFlow {
  startCheckIn: (project: Project) => void;
  isLocating: boolean;
  /** Render this in a component that stays mounted after the shift opens. */
  checkInSheets: ReactNode;
}

/** `inAt` is the time of the tap, so that waiting for GPS costs the worker nothing. */
interface Attempt {
  project: Project;
  inAt: Instant;
}

type Outcome =
  { kind: 'noFix'; attempt: Attempt; isServiceEnabled: boolean } | { kind: 'offSite'; shift: Shift; project: Project };

export function useCheckIn(): CheckInFlow {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services } = runtime;
  const { company } = useCurrentMember();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const closeSheet = (): void => setOutcome(null);
  const { requestPermission, permissionSheet } = usePermissionRequest('location', {
    title: t('attendance.permissionTitle'),
    reason: t('attendance.permissionReason'),
  });

  async function saveCheckIn(attempt: Attempt, fix: LocationFix | null): Promise<void> {
    const shift = await checkIn(runtime, { ...attempt, fix, rules: company });
    const isOffSite = fix !== null && !shift.inOnSite;
    services.haptics.playFeedback(isOffSite ? 'warning' : 'success');
    setOutcome(isOffSite ? { kind: 'offSite', shift, project: attempt.project } : null);
  }

  const locateAndCheckIn = useAction(async (attempt: Attempt) => {
    closeSheet();
    if (!(await requestPermission())) return;
    const fix = await findLocationFix(services);
    if (fix) await saveCheckIn(attempt, fix);
    else setOutcome({ kind: 'noFix', attempt, isServiceEnabled: await services.location.isServiceEnabled() });
  });
  const checkInUnverified = useAction((attempt: Attempt) => saveCheckIn(attempt, null));
  const startCheckIn = (project: Project): void => locateAndCheckIn.mutate({ project, inAt: services.clock.getNow() });

  const checkInSheets = (
    <>
      {permissionSheet}
      {outcome?.kind === 'offSite' && (
        <OffSiteSheet shift={outcome.shift} radiusM={outcome.project.radiusM} onClose={closeSheet} />
      )}
      {outcome?.kind === 'noFix' && (
        <NoFixSheet
          isServiceEnabled={outcome.isServiceEnabled}
          onRetry={() => startCheckIn(outcome.attempt.project)}
          onCheckInUnverified={() => checkInUnverified.mutate(outcome.attempt)}
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { startCheckIn, isLocating: locateAndCheckIn.isPending, checkInSheets };
}
