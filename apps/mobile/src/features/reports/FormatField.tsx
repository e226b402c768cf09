import { OPTIONS_BY_REPORT_TYPE, type ReportFormat, type ReportType } from '@logbook/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { OptionCard } from '../../ui/input/OptionCard';
import { SelectionMark } from '../../ui/input/SelectionMark';
import { Touchable } from '../../ui/input/Touchable';
import { Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useColors, useIsLargeText } from '../../ui/theme/theme-context';

interface FormatFieldProps {
  type: ReportType;
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

const FORMAT_CARDS = [
  { format: 'pdf', icon: FileText },
  { format: 'xlsx', icon: FileSpreadsheet },
] as const;

export function FormatField({ type, value, onChange }: FormatFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const colors = useColors();
  const cards = FORMAT_CARDS.filter(({ format }) => OPTIONS_BY_REPORT_TYPE[type].formats.includes(format));

  return (
    <>
      <SectionHeader title={t('reports.format')} />
      <ControlRow>
        {cards.map(({ format, icon }) => {
          const isSelected = format === value;
          const name = t(`reports.formats.${format}`);
          const purpose = t(`reports.types.${type}.${format}`);
          if (isLargeText) {
            return (
              <OptionCard
                key={format}
                icon={icon}
                title={name}
                description={purpose}
                isSelected={isSelected}
                onSelect={() => onChange(format)}
              />
            );
          }

          const borderColor = isSelected ? colors.selected : colors.separator;
          const borderWidth = isSelected ? 2 : 1;
          return (
            <Touchable
              key={format}
              role="radio"
              label={`${name}, ${purpose}`}
              aria-checked={isSelected}
              fill="surface"
              style={{ padding: 14 - borderWidth, borderRadius: RADIUS.button, borderWidth, borderColor }}
              onPress={() => onChange(format)}
            >
              <Row justify="space-between" style={{ marginBottom: SPACING.sm }}>
                <Icon icon={icon} size={28} />
                <SelectionMark role="radio" isSelected={isSelected} />
              </Row>
              <Text variant="headline">{name}</Text>
              <Text variant="detail" color="textSecondary">
                {purpose}
              </Text>
            </Touchable>
          );
        })}
      </ControlRow>
    </>
  );
}
