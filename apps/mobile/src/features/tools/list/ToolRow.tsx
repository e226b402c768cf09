import type { Member, Tool } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Local } from '../../../database/record-queries';
import { Avatar } from '../../../ui/feedback/Avatar';
import { IconTile } from '../../../ui/feedback/IconTile';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { UnsentLabel } from '../../../ui/feedback/UnsentLabel';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { getToolIcon, MOVE_ICONS } from '../tool-icons';
import { getDisplayStatus, STATUS_STYLES } from '../tool-status';
import type { RentalLabel } from '../use-rental-label';
import { useToolMover } from '../use-tool-mover';

interface ToolRowProps {
  tool: Local<Tool>;
  holder: Member | undefined;
  projectName: string | undefined;
  rental: RentalLabel | undefined;
  onHandover: () => void;
}

export const TOOL_TILE_SIZE = 44;

export function ToolRow({ tool, holder, projectName, rental, onHandover }: ToolRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { canMove, submitMove } = useToolMover(tool);
  const status = getDisplayStatus(tool);
  const statusText = [holder?.displayName ?? t(`tools.statuses.${status}`), projectName].filter(Boolean).join(' · ');
  const tone = rental?.tone === 'danger' ? 'danger' : undefined;
  const hasHandoverButton = canMove('handover');
  const directKind = holder ? 'return' : 'take';
  const hasDirectButton = canMove(directKind) && (!holder || !hasHandoverButton);
  const isDirectButtonIconOnly = isLargeText || (isNarrow && hasHandoverButton);
  const hasButton = hasDirectButton || hasHandoverButton;

  return (
    <Row fill="surface" style={styles.row}>
      <Touchable
        label={[tool.name, statusText, rental?.text, tool.isPending && t('sync.pending')].filter(Boolean).join(', ')}
        style={styles.content}
        onPress={() => navigation.navigate('Tool', { toolId: tool.id })}
      >
        {!isLargeText && <IconTile icon={getToolIcon(tool.name)} tone={tone} size={TOOL_TILE_SIZE} />}
        <Column isFlexible>
          <Text variant="label" color={tone} numberOfLines={2}>
            {tool.name}
          </Text>
          {holder ? (
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {statusText}
            </Text>
          ) : (
            <StatusLabel icon={STATUS_STYLES[status].icon} color={STATUS_STYLES[status].tone} text={statusText} />
          )}
          {rental && <StatusLabel icon={rental.icon} color={rental.tone} text={rental.text} />}
          {tool.isPending && <UnsentLabel />}
        </Column>
        {holder && !hasButton && <Avatar member={holder} size={36} />}
        {!hasButton && <Icon icon={ChevronRight} size={20} color="textSecondary" />}
      </Touchable>
      <Row gap="sm" paddingY="sm" style={[hasButton && styles.buttons, isLargeText && styles.stackedButtons]}>
        {hasDirectButton && (
          <Touchable
            label={t(`tools.${directKind}Named`, { name: tool.name })}
            fill="surfaceMuted"
            style={[styles.button, styles.directButton]}
            onPress={() => submitMove({ kind: directKind })}
          >
            {isDirectButtonIconOnly ? (
              <Icon icon={MOVE_ICONS[directKind]} />
            ) : (
              <Text variant="label">{t(`tools.rowActions.${directKind}`)}</Text>
            )}
          </Touchable>
        )}
        {hasHandoverButton && (
          <Touchable
            label={t('tools.handOverNamed', { name: tool.name })}
            fill="surfaceInset"
            style={[styles.button, styles.handoverButton]}
            onPress={onHandover}
          >
            {holder && <Avatar member={holder} size={36} />}
            <Icon icon={MOVE_ICONS.handover} size={18} />
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 74,
    paddingVertical: 14,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  buttons: { marginRight: SPACING.sm },
  stackedButtons: { flexDirection: 'column' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  directButton: { borderRadius: RADIUS.field, paddingHorizontal: 14 },
  handoverButton: { borderRadius: RADIUS.round, gap: SPACING.xs, paddingLeft: 6, paddingRight: SPACING.sm },
});
