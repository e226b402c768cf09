import { formatShiftTimes, type Shift } from '@logbook/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHeaderDayText } from '../../../data/use-header-day-text';
import { useLanguage } from '../../../i18n/use-language';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { TextButton } from '../../../ui/input/TextButton';
import { Row } from '../../../ui/layout/Box';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useMemberNameLookup } from '../../members/use-member-name-lookup';
import { CorrectionHistory } from '../CorrectionHistory';
import type { SheetPage } from './sheet-page';
import { useCorrectionPage } from './use-correction-page';
import { useDiscardPage } from './use-discard-page';
import { useDuplicatePage } from './use-duplicate-page';

interface ShiftSheetProps {
  shift: Shift;
  /** Adds a link to the month of the shift's member. */
  onOpenMonth?: () => void;
  onClose: () => void;
}

/** Where a manager corrects, confirms or discards `shift`, or chooses between it and its duplicate. */
export function ShiftSheet({ shift, onOpenMonth, onClose }: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dayText = useHeaderDayText(shift.day);
  const getMemberName = useMemberNameLookup();
  const showSuccess = useSuccessFeedback();
  const [chosenPageName, setChosenPageName] = useState<'correction' | 'discard'>();
  const [isMonthPromptShown, setIsMonthPromptShown] = useState(false);

  function handleSaved(successText: string): void {
    showSuccess(successText);
    onClose();
  }

  const correctionPage = useCorrectionPage(shift, handleSaved);
  const discardPage = useDiscardPage(shift, handleSaved, () => setChosenPageName('correction'));
  const duplicatePage = useDuplicatePage(shift, handleSaved, () => setChosenPageName('correction'));
  const discardedPage: SheetPage = {
    title: t('corrections.discardedTitle'),
    content: (
      <>
        <Text>{formatShiftTimes(shift, language)}</Text>
        <CorrectionHistory corrections={shift.corrections} />
      </>
    ),
  };

  function selectPage(): SheetPage {
    if (shift.status === 'discarded') return discardedPage;
    if (chosenPageName === undefined) return duplicatePage ?? correctionPage;
    return chosenPageName === 'discard' ? discardPage : correctionPage;
  }

  const page = selectPage();
  const hasUnsavedInput = [page, correctionPage].some((candidate) => candidate.hasUnsavedInput);
  const monthPrompt = onOpenMonth && { onDiscard: onOpenMonth, onKeep: () => setIsMonthPromptShown(false) };

  return (
    <BottomSheet
      title={page.title}
      pageName={chosenPageName}
      subtitle={getMemberName(shift.uid)}
      subtitleDetail={dayText}
      caption={shift.projectName}
      actions={page.actions}
      hasUnsavedInput={hasUnsavedInput}
      discardPrompt={isMonthPromptShown ? monthPrompt : undefined}
      onClose={onClose}
    >
      {page.content}
      {page === correctionPage && (
        <Row gap="lg" justify="space-between" paddingY="md" isWrapping style={{ rowGap: SPACING.xl }}>
          {onOpenMonth && (
            <TextButton
              label={t('attendance.wholeMonth')}
              icon={CalendarDays}
              onPress={hasUnsavedInput ? () => setIsMonthPromptShown(true) : onOpenMonth}
            />
          )}
          <TextButton
            label={t('corrections.discard.save')}
            icon={Ban}
            color="danger"
            onPress={() => setChosenPageName('discard')}
          />
        </Row>
      )}
    </BottomSheet>
  );
}
