import { formatDay, formatOptionalDuration, omitDeletedEntries, type Project, sumCrewMinutes } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../i18n/use-language';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { SignaturePad } from '../../../ui/input/SignaturePad';
import { Column, Row } from '../../../ui/layout/Box';
import { StatRow } from '../../../ui/layout/StatRow';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { MaxFontScaleContext, useIsCompactHeight, useIsLargeText } from '../../../ui/theme/theme-context';
import { useCurrentMember } from '../../members/current-member';
import type { DayLog } from '../log-queries';
import { signDay } from './sign-day';
import { useSignatureField } from './use-signature-field';

/** The number of characters that fit on one line with the role and the clear button. */
const MAX_SIGNER_NAME_LENGTH = 18;

function SignOffNote({ icon, text, color }: { icon: IconComponent; text: string; color?: 'warning' }): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  return (
    <Row gap="md" paddingY={isCompactHeight ? undefined : 'xs'}>
      {!isLargeText && <Icon icon={icon} size={22} color={color} />}
      <Text variant="detail" color={color ?? 'textSecondary'} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isFlexible>
        {text}
      </Text>
    </Row>
  );
}

export function SignOffSheet({
  project,
  dayLog,
  onClose,
}: {
  project: Project;
  dayLog: DayLog;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { day, entries, photos, summary, drafts } = dayLog;
  const language = useLanguage();
  const runtime = useRuntime();
  const { member } = useCurrentMember();
  const showSuccess = useSuccessFeedback();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const { strokes, padProps, validateSignature } = useSignatureField();
  const hasOpenShifts = summary.crew.some(({ exclusionReason }) => exclusionReason === 'open');
  const hasUnresolvedShifts = summary.crew.some(({ exclusionReason }) => exclusionReason === 'unresolved');

  const submitSignature = useAction(async () => {
    if (!validateSignature()) return;
    await signDay(runtime, dayLog, { strokes, supervisorName: null });
    onClose();
    showSuccess(t('signing.signed'));
  });

  const roleText = t(`members.roles.${member.role}`).toLowerCase();
  const hasRoomForRole = !isLargeText && member.displayName.length <= MAX_SIGNER_NAME_LENGTH;
  const statRow = (
    <StatRow
      isInset
      stats={[
        { label: t('signing.entries'), value: String(omitDeletedEntries(entries).length) },
        { label: t('signing.people'), value: String(summary.crew.length) },
        { label: t('signing.hours'), value: formatOptionalDuration(sumCrewMinutes(summary.crew)) },
        { label: t('photos.title'), value: String(photos.length) },
      ]}
    />
  );

  return (
    <BottomSheet
      title={t('signing.title', { day: formatDay(day, isLargeText ? 'numericDayMonth' : 'dayMonth', language) })}
      subtitle={project.name}
      subtitleDetail={formatDay(day, 'weekday', language)}
      hasUnsavedInput={strokes.length > 0}
      actions={
        <>
          {isCompactHeight && (
            <Column style={{ paddingBottom: SPACING.xs }}>
              <SignOffNote icon={Lock} text={t('signing.shortLockHint')} />
            </Column>
          )}
          <Button
            label={t('signing.signAndLock')}
            isBusy={submitSignature.isPending}
            onPress={submitSignature.mutate}
          />
        </>
      }
      onClose={onClose}
    >
      {!isLargeText && statRow}
      {drafts.length > 0 && <SignOffNote icon={NotebookPen} color="warning" text={t('signing.draftWarning')} />}
      {hasOpenShifts && <SignOffNote icon={Clock} color="warning" text={t('signing.openShiftWarning')} />}
      {hasUnresolvedShifts && (
        <SignOffNote icon={ClockAlert} color="warning" text={t('signing.unresolvedShiftWarning')} />
      )}
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <SignaturePad label={member.displayName} labelDetail={hasRoomForRole ? roleText : undefined} {...padProps} />
        {isLargeText && statRow}
      </MaxFontScaleContext>
      {!isCompactHeight && <SignOffNote icon={Lock} text={t('signing.lockHint')} />}
    </BottomSheet>
  );
}
