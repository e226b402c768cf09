import {
  addMinutes,
  calculateMinutesBetween,
  createAddedShift,
  type Day,
  getInstantAtLocalTime,
  getLocalDay,
  getLocalMinuteOfDay,
  type Project,
  type ShiftInterval,
  type WorkRules,
} from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { Button } from '../../../ui/input/Button';
import { DayField } from '../../../ui/input/DayField';
import { FormBody } from '../../../ui/layout/FormBody';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { useCurrentMember } from '../../members/current-member';
import { useProjects } from '../../projects/project-queries';
import { MembersField } from '../MembersField';
import { ProjectField } from '../ProjectField';
import { useMemberSelection } from '../use-member-selection';
import { addShift, getCorrectionAuthor } from './correction-actions';
import { HoursPreview } from './HoursPreview';
import { ReasonField } from './ReasonField';
import { ShiftTimesFields } from './ShiftTimesFields';
import { useShiftPreview } from './use-shift-preview';

const DEFAULT_START_MINUTE = 7 * 60;

function createStandardTimes(day: Day, rules: WorkRules): ShiftInterval {
  const inAt = getInstantAtLocalTime(day, DEFAULT_START_MINUTE);
  return { inAt, outAt: addMinutes(inAt, rules.standardDayMinutes + rules.breakMinutes) };
}

function moveTimesToDay(times: ShiftInterval, day: Day): ShiftInterval {
  const inAt = getInstantAtLocalTime(day, getLocalMinuteOfDay(times.inAt));
  return { inAt, outAt: addMinutes(inAt, calculateMinutesBetween(times.inAt, times.outAt)) };
}

export function NewShiftForm({
  initialDay,
  initialProject,
}: {
  initialDay: Day;
  initialProject: Project;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { company } = useCurrentMember();
  const today = useToday();
  const showSuccess = useSuccessFeedback();
  const { data: projects = [] } = useProjects();
  const { selectedUids, hasUserSelection, setSelectedUids } = useMemberSelection();
  const [projectId, setProjectId] = useState(initialProject.id);
  const [times, setTimes] = useState(createStandardTimes(initialDay, company));
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const [uid = ''] = selectedUids;
  const project = projects.find(({ id }) => id === projectId) ?? initialProject;
  const origin = { uid, project, rules: company };
  const values = { ...times, reason: reason.trim() };
  const draft = createAddedShift({ ...values, id: 'draft', projectId, uid }, origin, getCorrectionAuthor(runtime));
  const { hours, errorText } = useShiftPreview(draft);
  const isProjectClosed = project.closedAt !== null && project.closedAt < times.inAt;
  const { allowLeaving, leaveSheet } = useLeaveGuard(hasUserSelection || reason !== '');

  const saveShift = useAction(async () => {
    setIsSubmitted(true);
    if (uid === '' || isProjectClosed || errorText || values.reason === '') return;
    await addShift(runtime, origin, values);
    showSuccess(t('corrections.add.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormBody
      actions={<Button label={t('corrections.add.save')} isBusy={saveShift.isPending} onPress={saveShift.mutate} />}
    >
      <MembersField
        label={t('attendance.worker')}
        selectionRole="radio"
        selectedUids={selectedUids}
        error={isSubmitted && uid === '' ? t('attendance.workerMissing') : undefined}
        onChange={setSelectedUids}
      />
      <ProjectField
        projects={projects}
        value={project}
        error={isProjectClosed ? t('errors.project_closed') : undefined}
        onChange={setProjectId}
      />
      <DayField
        label={t('attendance.day')}
        value={getLocalDay(times.inAt)}
        maximum={today}
        onChange={(day) => setTimes(moveTimesToDay(times, day))}
      />
      <ShiftTimesFields
        times={times}
        suggestedOutAt={times.outAt}
        error={isSubmitted ? errorText : undefined}
        onChange={(changes) => setTimes({ ...times, ...changes })}
      />
      <HoursPreview hours={hours} fill="surface" />
      <ReasonField purpose="add" value={reason} isSubmitted={isSubmitted} onChange={setReason} />
      {leaveSheet}
    </FormBody>
  );
}
