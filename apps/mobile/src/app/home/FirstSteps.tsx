import { formatInviteCode } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { InviteSheet } from '../../features/company/InviteSheet';
import { useCurrentMember } from '../../features/members/current-member';
import { useIsSoleTrader } from '../../features/members/member-queries';
import { DoneMark, STEP_MARKER_SIZE, StepNumber } from '../../ui/feedback/StepMarker';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useIsCompactHeight } from '../../ui/theme/theme-context';
import { STEP_NAMES, type StepName, useStepCompletion } from './first-step-queries';

/** The owner's checklist, shown until all four steps are complete. A short display lists only the remaining ones. */
export function FirstSteps({ currentProjectId }: { currentProjectId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inviteCode, name: companyName } = useCurrentMember().company;
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const isCompactHeight = useIsCompactHeight();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const { data: isDone } = useStepCompletion();
  const remainingSteps = STEP_NAMES.filter((step) => isDone?.[step] === false);
  const isSoleTrader = useIsSoleTrader();
  if (inviteCode === undefined || !hasSynced || remainingSteps.length === 0) return null;

  const listedSteps = isCompactHeight ? remainingSteps : STEP_NAMES;
  const progressText = isCompactHeight
    ? t('home.stepsLeft', { count: remainingSteps.length })
    : t('home.stepsDone', { count: STEP_NAMES.length - remainingSteps.length });
  const doneTextKeys = {
    company: 'company',
    project: 'projectDone',
    invite: isSoleTrader ? 'inviteSkipped' : 'inviteDone',
    entry: 'entryDone',
  } as const;

  function startStep(step: StepName): void {
    if (step === 'invite') setIsInviteOpen(true);
    else if (currentProjectId === undefined) navigation.navigate('NewProject');
    else navigation.navigate('Project', { projectId: currentProjectId });
  }

  return (
    <>
      <SectionHeader title={t('home.firstSteps')} detail={progressText} />
      <ListGroup leadingWidth={STEP_MARKER_SIZE}>
        {listedSteps.map((step, index) => {
          const textKey = remainingSteps.includes(step) ? step : doneTextKeys[step];
          const texts = {
            title: t(`home.steps.${textKey}.title`),
            subtitle: t(`home.steps.${textKey}.hint`, { code: formatInviteCode(inviteCode), companyName }),
          };
          return remainingSteps.includes(step) ? (
            <ListRow
              key={step}
              {...texts}
              leading={<StepNumber number={index + 1} isCurrent={step === remainingSteps[0]} />}
              onPress={() => startStep(step)}
            />
          ) : (
            <ListRow key={step} {...texts} titleColor="textSecondary" leading={<DoneMark />} />
          );
        })}
      </ListGroup>
      {isInviteOpen && <InviteSheet inviteCode={inviteCode} onClose={() => setIsInviteOpen(false)} />}
    </>
  );
}
