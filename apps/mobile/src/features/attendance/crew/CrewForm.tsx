import { findTimesError, type Instant, type Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useCurrentMinute, useToday } from '../../../data/use-now';
import { Notice } from '../../../ui/feedback/Notice';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { Button } from '../../../ui/input/Button';
import { TimeField } from '../../../ui/input/TimeField';
import { FormBody } from '../../../ui/layout/FormBody';
import { useCurrentMember } from '../../members/current-member';
import { useMembers } from '../../members/member-queries';
import { useDayAbsences } from '../absences/absence-queries';
import { useRunningShifts } from '../shift-queries';
import { AddCrewMemberButton } from './AddCrewMemberButton';
import { checkInCrew, checkOutCrew } from './crew-actions';
import { type CrewDirection, getCrewInstant, listCrewCandidates } from './crew-candidates';
import { CrewList } from './CrewList';

interface CrewFormProps {
  direction: CrewDirection;
  project: Project;
  projectField: ReactNode;
}

export function CrewForm({ direction, project, projectField }: CrewFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { company } = useCurrentMember();
  const showSuccess = useSuccessFeedback();
  const now = useCurrentMinute();
  const today = useToday();
  const runningShifts = useRunningShifts();
  const { data: absences = [] } = useDayAbsences(today);
  const members = useMembers().data?.filter(({ uid }) => uid !== runtime.uid) ?? [];
  const [addedUids, setAddedUids] = useState<string[]>([]);
  const [chosenTime, setChosenTime] = useState<Instant>();
  const [chosenUidsByProjectId, setChosenUidsByProjectId] = useState<Record<string, string[]>>({});

  const time = chosenTime ?? now;
  const chosenUids = chosenUidsByProjectId[project.id];
  const setChosenUids = (uids: string[]): void => setChosenUidsByProjectId({ [project.id]: uids });
  const candidates = listCrewCandidates(direction, { project, members, runningShifts, absences, addedUids });
  const selection = candidates.filter(({ member, isPreselected }) => chosenUids?.includes(member.uid) ?? isPreselected);
  const selectedUids = selection.map(({ member }) => member.uid);
  const timeError = selection
    .map(({ shift }) => findTimesError({ inAt: shift?.inAt ?? time, outAt: time }, now))
    .find(Boolean);

  function handleMemberAdded(uid: string): void {
    setAddedUids([...addedUids, uid]);
    setChosenUids([...selectedUids, uid]);
  }

  const saveCrew = useAction(async () => {
    if (direction === 'in') await checkInCrew(runtime, selectedUids, { project, rules: company, inAt: time });
    else await checkOutCrew(runtime, selectedUids, time);
    showSuccess(
      t(`attendance.crew.${direction}.saved`, { people: t('members.count', { count: selectedUids.length }) }),
    );
    navigation.goBack();
  });

  const actions = (
    <Button
      label={t(`attendance.crew.${direction}.save`, { memberCount: selectedUids.length })}
      icon={direction === 'in' ? LogIn : LogOut}
      isBusy={saveCrew.isPending}
      isDisabled={selectedUids.length === 0 || timeError !== undefined}
      onPress={saveCrew.mutate}
    />
  );

  return (
    <FormBody actions={actions}>
      {projectField}
      <TimeField
        label={t(`attendance.crew.${direction}.time`)}
        value={time}
        error={timeError && t(`errors.${timeError}`)}
        onChange={(minuteOfDay) => setChosenTime(getCrewInstant(candidates, today, minuteOfDay))}
      />
      {candidates.length > 0 ? (
        <CrewList candidates={candidates} selectedUids={selectedUids} onChange={setChosenUids} />
      ) : (
        <Notice icon={UsersRound} text={t(`attendance.crew.${direction}.empty`)} />
      )}
      {direction === 'in' && <AddCrewMemberButton project={project} onAdded={handleMemberAdded} />}
    </FormBody>
  );
}
