import { findOtherSite, type Project, type Shift } from '@logbook/domain';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { findLocalValue } from '../../database/local-values';
import { findLocationFix } from '../../platform/find-location-fix';
import { usePermissionRequest } from '../../ui/sheets/use-permission-request';
import { useCurrentMember } from '../members/current-member';
import {
  type Attempt,
  type CheckInStep,
  findUnansweredAttempt,
  type LocatedAttempt,
  renewExpiredAttempt,
} from './check-in-step';
import { LocationNoticeSheet } from './LocationNoticeSheet';
import { NoFixSheet } from './NoFixSheet';
import { OffSiteSheet } from './OffSiteSheet';
import { OtherSiteSheet } from './OtherSiteSheet';
import { acknowledgeLocationNotice, checkIn, switchSite } from './shift-actions';
import { SwitchSiteSheet } from './SwitchSiteSheet';

export interface CheckInFlow {
  startCheckIn: (project: Project) => void;
  startSiteSwitch: (runningShift: Shift) => void;
  isLocating: boolean;
  /** Render this in a component that stays mounted after the shift opens. */
  checkInSheets: ReactNode;
}

export function useCheckIn(activeProjects: Project[]): CheckInFlow {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services, store } = runtime;
  const { company } = useCurrentMember();
  const [currentStep, setCurrentStep] = useState<CheckInStep | null>(null);
  const isInForegroundRef = useRef(true);
  const closeSheet = (): void => setCurrentStep(null);
  const { requestPermission, permissionSheet } = usePermissionRequest('location', {
    title: t('attendance.permissionTitle'),
    reason: t('attendance.permissionReason'),
  });

  async function saveCheckIn({ project, inAt, fix, previousProjectId }: LocatedAttempt): Promise<void> {
    closeSheet();
    const values = { project, inAt, fix, rules: company };
    const shift = await (previousProjectId ? switchSite(runtime, values) : checkIn(runtime, values));
    // A crew check-in on another project can sync while the phone waits for the fix.
    if (shift.projectId !== project.id) {
      setCurrentStep({ kind: 'switchSite', runningShift: shift, project });
      return;
    }

    const isOffSite = shift.inDistanceM !== null && !shift.inOnSite;
    services.haptics.playFeedback(isOffSite ? 'warning' : 'success');
    if (isOffSite) setCurrentStep({ kind: 'offSite', shift, project });
  }

  const locateAndSave = useAction(async (requestedAttempt: Attempt) => {
    closeSheet();
    if (!(await findLocalValue(store.database, 'isLocationNoticeAcknowledged'))) {
      setCurrentStep({ kind: 'notice', attempt: requestedAttempt });
      return;
    }
    if (!(await requestPermission())) return;

    const attempt = renewExpiredAttempt(requestedAttempt, services.clock.getNow());
    const fix = isInForegroundRef.current ? await findLocationFix(services) : null;
    // Nobody answers a sheet in the background, and the system can kill the app before the worker returns.
    if (!isInForegroundRef.current) {
      await saveCheckIn({ ...attempt, fix });
      return;
    }
    if (!fix) {
      setCurrentStep({ kind: 'noFix', attempt, isServiceEnabled: await services.location.isServiceEnabled() });
      return;
    }

    const candidates = activeProjects.filter(({ id }) => id !== attempt.previousProjectId);
    const otherProject = findOtherSite(attempt.project, candidates, fix);
    if (otherProject) setCurrentStep({ kind: 'otherSite', attempt, fix, otherProject });
    else await saveCheckIn({ ...attempt, fix });
  });
  const saveLocatedAttempt = useAction(saveCheckIn);
  const acknowledgeNotice = useAction(async (attempt: Attempt) => {
    await acknowledgeLocationNotice(runtime);
    locateAndSave.mutate(attempt);
  });
  const startAttempt = (target: Omit<Attempt, 'inAt'>): void =>
    locateAndSave.mutate({ ...target, inAt: services.clock.getNow() });

  const handleForegroundChange = useEffectEvent((isInForeground: boolean) => {
    isInForegroundRef.current = isInForeground;
    const unansweredAttempt = currentStep && findUnansweredAttempt(currentStep);
    if (!isInForeground && unansweredAttempt) saveLocatedAttempt.mutate(unansweredAttempt);
  });
  useEffect(
    () => services.lifecycle.subscribeToForeground((isInForeground) => handleForegroundChange(isInForeground)),
    [services],
  );

  function renderSheet(step: CheckInStep): ReactElement {
    switch (step.kind) {
      case 'notice':
        return (
          <LocationNoticeSheet onAcknowledge={() => acknowledgeNotice.mutate(step.attempt)} onClose={closeSheet} />
        );
      case 'noFix':
        return (
          <NoFixSheet
            isServiceEnabled={step.isServiceEnabled}
            onRetry={() => startAttempt(step.attempt)}
            onCheckInUnverified={() =>
              saveLocatedAttempt.mutate({ ...renewExpiredAttempt(step.attempt, services.clock.getNow()), fix: null })
            }
            onClose={closeSheet}
          />
        );
      case 'otherSite':
        return (
          <OtherSiteSheet
            chosenProject={step.attempt.project}
            otherProject={step.otherProject}
            onSelect={(project) => saveLocatedAttempt.mutate({ ...step.attempt, project, fix: step.fix })}
            onClose={closeSheet}
          />
        );
      case 'switchSite':
        return (
          <SwitchSiteSheet
            runningShift={step.runningShift}
            projects={step.project ? [step.project] : activeProjects}
            onSelect={(project) => startAttempt({ project, previousProjectId: step.runningShift.projectId })}
            onClose={closeSheet}
          />
        );
      case 'offSite':
        return <OffSiteSheet shift={step.shift} radiusM={step.project.radiusM} onClose={closeSheet} />;
    }
  }

  return {
    startCheckIn: (project) => startAttempt({ project }),
    startSiteSwitch: (runningShift) => setCurrentStep({ kind: 'switchSite', runningShift }),
    isLocating: locateAndSave.isPending,
    checkInSheets: currentStep ? renderSheet(currentStep) : permissionSheet,
  };
}
