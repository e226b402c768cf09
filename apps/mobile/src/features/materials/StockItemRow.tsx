import { formatNumber, formatQuantity, formatUnit, type StockItem } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PendingLabel } from '../../data/PendingLabel';
import { useLanguage } from '../../i18n/use-language';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { StockLevel } from './StockLevel';

interface StockItemRowProps {
  item: StockItem;
  /** Whether the totals include an unsent move. */
  isPending: boolean;
  onPress: () => void;
}

/** The number of characters of both totals that fit on one line with their labels. */
const MAX_TOTALS_LENGTH = 10;
/** At a font scale of 1. A quantity that leaves less moves below the name. */
const MIN_NAME_WIDTH = 170;

export function StockItemRow({ item, isPending, onPress }: StockItemRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const inText = formatNumber(item.inQty, language);
  const usedText = formatNumber(item.usedQty, language);
  const isOneLine = !isLargeText && inText.length + usedText.length <= MAX_TOTALS_LENGTH;
  const isNegative = item.remainingQty < 0;
  const label = `${item.name}, ${t('materials.remaining')} ${formatQuantity(item.remainingQty, item.unit, language)}`;

  return (
    <Touchable label={label} fill="surface" onPress={onPress}>
      <Column gap="sm" padding="gutter">
        <Row gap="md" justify="space-between" isWrapping style={{ rowGap: SPACING.xs }}>
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? '100%' : MIN_NAME_WIDTH * fontScale }}>
            <Text variant="headline" numberOfLines={isLargeText ? 4 : 2}>
              {item.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {`${t('materials.delivered')}\u00a0`}
              <Text variant="detail" weight="semiBold">
                {inText}
              </Text>
              {isOneLine ? ` · ${t('materials.used').toLowerCase()}\u00a0` : `\n${t('materials.used')}\u00a0`}
              <Text variant="detail" weight="semiBold">
                {usedText}
              </Text>
            </Text>
          </Column>
          <Text variant="title" color={isNegative ? 'danger' : 'text'} style={!isLargeText && { marginLeft: 'auto' }}>
            {isLargeText && <Text variant="detail" color="textSecondary">{`${t('materials.remaining')} `}</Text>}
            {formatNumber(item.remainingQty, language)}
            <Text variant="detail" weight="semiBold" color={isNegative ? 'danger' : 'textSecondary'}>
              {`\u00a0${formatUnit(item.unit, item.remainingQty, language)}`}
            </Text>
          </Text>
        </Row>
        <StockLevel item={item} />
        {isPending && <PendingLabel />}
      </Column>
    </Touchable>
  );
}
