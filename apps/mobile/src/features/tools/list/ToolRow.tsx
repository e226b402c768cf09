import type { Member, Tool } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Local } from '../../../database/record-queries';
import { IconTile } from '../../../ui/feedback/IconTile';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { UnsentLabel } from '../../../ui/feedback/UnsentLabel';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Chevron } from '../../../ui/layout/Chevron';
import { getLongestWordLength } from '../../../ui/longest-word';
import { shortenName } from '../../../ui/shorten-name';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { getToolIcon } from '../tool-icons';
import { getDisplayStatus, STATUS_STYLES } from '../tool-status';
import type { RentalLabel } from '../use-rental-label';
import { useToolMover } from '../use-tool-mover';
import { DirectMoveButton, HandoverButton, HolderAvatar } from './ToolRowButtons';

interface ToolRowProps {
  tool: Local<Tool>;
  holder: Member | undefined;
  projectName: string | undefined;
  rental: RentalLabel | undefined;
  onHandover: () => void;
}

export const TOOL_TILE_SIZE = 44;
const MAX_HOLDER_NAME_LENGTH = 24;
/** A longer word of the tool's name would be split beside two buttons. */
const MAX_WORD_LENGTH_BESIDE_BUTTONS = 14;

export function ToolRow({ tool, holder, projectName, rental, onHandover }: ToolRowProps): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { canMove, submitMove } = useToolMover(tool);
  const status = getDisplayStatus(tool);
  const statusText = joinDetails([
    holder ? shortenName(holder.displayName, MAX_HOLDER_NAME_LENGTH) : t(`tools.statuses.${status}`),
    projectName,
  ]);
  const tone = rental?.tone === 'danger' ? 'danger' : undefined;
  const hasHandoverButton = canMove('handover');
  const directKind = holder ? 'return' : 'take';
  const hasDirectButton = canMove(directKind) && (!holder || !hasHandoverButton);
  const hasButton = hasDirectButton || hasHandoverButton;
  const shownHolder = isLargeText ? undefined : holder;
  const hasLongWord = getLongestWordLength(tool.name) * fontScale > MAX_WORD_LENGTH_BESIDE_BUTTONS;
  const areButtonsBelow = hasDirectButton && (isLargeText || (hasHandoverButton && hasLongWord));
  const buttons = hasButton && (
    <Row gap="sm" align="stretch">
      {hasDirectButton && (
        <DirectMoveButton tool={tool} kind={directKind} onPress={() => submitMove({ kind: directKind })} />
      )}
      {hasHandoverButton && <HandoverButton tool={tool} holder={shownHolder} onPress={onHandover} />}
    </Row>
  );

  return (
    <Column fill="surface">
      <Row gap="sm" style={styles.row}>
        <Touchable
          label={[tool.name, statusText, rental?.text, tool.isPending && t('sync.pending')].filter(Boolean).join(', ')}
          style={styles.content}
          onPress={() => navigation.navigate('Tool', { toolId: tool.id })}
        >
          {!isLargeText && <IconTile icon={getToolIcon(tool.name)} tone={tone} size={TOOL_TILE_SIZE} />}
          <Column isFlexible>
            <Text variant="label" color={tone} numberOfLines={isLargeText ? 4 : 2}>
              {tool.name}
            </Text>
            {holder ? (
              <Text variant="detail" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
                {statusText}
              </Text>
            ) : (
              <StatusLabel icon={STATUS_STYLES[status].icon} color={STATUS_STYLES[status].tone} text={statusText} />
            )}
            {rental && <StatusLabel icon={rental.icon} color={rental.tone} text={rental.text} />}
            {tool.isPending && <UnsentLabel />}
          </Column>
          {!hasButton && (shownHolder ? <HolderAvatar holder={shownHolder} /> : <Chevron />)}
        </Touchable>
        {!areButtonsBelow && buttons}
      </Row>
      {areButtonsBelow && (
        <Column style={[styles.buttonsBelow, !isLargeText && styles.trailingButtons]}>{buttons}</Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 74,
    paddingVertical: 14,
    paddingLeft: SPACING.gutter,
  },
  trailingButtons: { alignItems: 'flex-end', marginTop: -SPACING.sm },
  buttonsBelow: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
