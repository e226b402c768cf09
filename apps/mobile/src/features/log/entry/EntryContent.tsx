import type { LogEntry, Visitor } from '@logbook/domain';
import Package from 'lucide-react-native/icons/package';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { useLanguage } from '../../../i18n/use-language';
import { SignatureView } from '../../../ui/feedback/SignatureView';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Tag } from '../../../ui/feedback/Tag';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { formatMaterialQuantity } from './format-material-quantity';

function VisitorSignature({ visitor }: { visitor: Visitor }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row
      fill="surfaceInset"
      radius="field"
      gap="sm"
      paddingX="md"
      paddingY="sm"
      isWrapping={isLargeText}
      style={{ marginTop: SPACING.xs }}
    >
      <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
        <StatusLabel color="text" icon={UserPen} text={t(`visitor.roles.${visitor.role}`)} />
        <Text variant="detail" color="textSecondary">
          {visitor.organization ?? t('visitor.title')}
        </Text>
      </Column>
      <SignatureView strokes={visitor.strokes} fill="surfaceInset" />
    </Row>
  );
}

/** The text, materials and machines of one version of an entry. A deleted text is struck through but legible. */
export function EntryContent({
  entry,
  text = <Text>{applyDisplaySpacing(entry.formalText)}</Text>,
}: {
  entry: LogEntry;
  text?: ReactElement;
}): ReactElement {
  const language = useLanguage();
  if (entry.isDeleted) {
    return (
      <Text color="textSecondary" style={{ textDecorationLine: 'line-through' }}>
        {applyDisplaySpacing(entry.formalText)}
      </Text>
    );
  }

  return (
    <>
      {text}
      {entry.materials.length + entry.machines.length > 0 && (
        <Row paddingY="xs" isWrapping style={{ gap: 6 }}>
          {entry.materials.map((material) => (
            <Tag
              key={material.id}
              icon={material.direction === 'in' ? Truck : Package}
              text={material.name}
              value={formatMaterialQuantity(material, language)}
            />
          ))}
          {entry.machines.map((machine) => (
            <Tag key={machine} icon={Tractor} text={machine} />
          ))}
        </Row>
      )}
      {entry.visitor && <VisitorSignature visitor={entry.visitor} />}
    </>
  );
}
