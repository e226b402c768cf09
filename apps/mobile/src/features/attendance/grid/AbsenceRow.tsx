import { type Absence, formatDay } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLabel } from '../../../data/PendingLabel';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { ICON_BY_ABSENCE_KIND } from '../absences/absence-icons';
import type { GridEntry } from './day-grid';

export function AbsenceRow({ absence, onPress }: { absence: GridEntry<Absence>; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const kindText = t(`absences.kinds.${absence.kind}`);
  const endText = t('absences.until', { day: formatDay(absence.to, 'dayMonth', useLanguage()) });

  return (
    <Touchable label={`${absence.memberName}, ${kindText}`} fill="surface" onPress={onPress}>
      <Row gap="sm" paddingX="gutter" paddingY="md" justify="space-between" isWrapping>
        <Column style={{ flexShrink: 1 }}>
          <Text variant="label" numberOfLines={2}>
            {absence.memberName}
          </Text>
          <StatusLabel icon={ICON_BY_ABSENCE_KIND[absence.kind]} text={kindText} />
          {absence.isPending && <PendingLabel />}
        </Column>
        {absence.from !== absence.to && (
          <Text variant="detail" color="textSecondary">
            {endText}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
