import { formatInviteCode } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findLocalValue } from '../../database/local-values';
import { hasRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { InviteSheet } from '../../features/company/InviteSheet';
import { useCurrentMember } from '../../features/members/current-member';
import { listMembers } from '../../features/members/member-queries';
import { DoneMark, STEP_MARKER_SIZE, StepNumber } from '../../ui/feedback/StepMarker';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';

const STEP_NAMES = ['company', 'project', 'invite', 'entry'] as const;

type StepName = (typeof STEP_NAMES)[number];

async function getStepCompletion(database: Database): Promise<Record<StepName, boolean>> {
  const hasColleagues = (await listMembers(database)).length > 1;
  return {
    company: true,
    project: await hasRecords(database, 'project'),
    invite: hasColleagues || (await findLocalValue(database, 'isInviteStepDone')) === true,
    entry: await hasRecords(database, 'logEntry'),
  };
}

/** The owner's checklist, shown until all four steps are complete. */
export function FirstSteps({ currentProjectId }: { currentProjectId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inviteCode, name: companyName } = useCurrentMember().company;
  const hasSynced = useSyncState((state) => state.hasCompletedInitialSync);
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const { data: isDone } = useLocalQuery({
    key: ['stepCompletion'],
    topics: ['member', 'project', 'logEntry', 'localValue'],
    read: getStepCompletion,
  });
  const remainingSteps = STEP_NAMES.filter((step) => isDone?.[step] === false);
  if (inviteCode === undefined || !hasSynced || remainingSteps.length === 0) return null;

  function startStep(step: StepName): void {
    if (step === 'invite') setIsInviteOpen(true);
    else if (currentProjectId === undefined) navigation.navigate('NewProject');
    else navigation.navigate('Project', { projectId: currentProjectId });
  }

  return (
    <>
      <SectionHeader
        title={t('home.firstSteps')}
        detail={t('home.stepsDone', { count: STEP_NAMES.length - remainingSteps.length })}
      />
      <ListGroup leadingWidth={STEP_MARKER_SIZE}>
        {STEP_NAMES.map((step, index) => {
          const texts = {
            title: t(`home.steps.${step}.title`),
            subtitle: t(`home.steps.${step}.hint`, { code: formatInviteCode(inviteCode), companyName }),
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
