import type { Member, Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/feedback/Avatar';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Square } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { MOVE_ICONS } from '../tool-icons';

interface RowButtonProps {
  tool: Tool;
  onPress: () => void;
}

/** Has the size of `HandoverButton`, so that the avatars of all rows form one column. */
export function HolderAvatar({ holder }: { holder: Member }): ReactElement {
  return (
    <Column style={styles.avatarFrame}>
      <Avatar member={holder} size={36} />
    </Column>
  );
}

export function DirectMoveButton({ tool, kind, onPress }: RowButtonProps & { kind: 'take' | 'return' }): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      label={t(`tools.${kind}Named`, { name: tool.name })}
      fill="surfaceMuted"
      style={styles.button}
      onPress={onPress}
    >
      <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {t(`tools.rowActions.${kind}`)}
      </Text>
    </Touchable>
  );
}

/** With `holder`, the button is their avatar with a handover badge. */
export function HandoverButton({ tool, holder, onPress }: RowButtonProps & { holder?: Member }): ReactElement {
  const { t } = useTranslation();
  const label = t('tools.handOverNamed', { name: tool.name });

  if (holder) {
    return (
      <Touchable label={label} fill="transparent" style={styles.avatarButton} onPress={onPress}>
        <HolderAvatar holder={holder} />
        <Square size={24} fill="surface" radius="round" style={styles.badge}>
          <Square size={20} fill="selected" radius="round">
            <Icon icon={MOVE_ICONS.handover} size={13} color="onSelected" strokeWidth={2.5} />
          </Square>
        </Square>
      </Touchable>
    );
  }
  return (
    <Touchable
      label={label}
      fill="surfaceMuted"
      style={[styles.button, { borderRadius: RADIUS.round }]}
      onPress={onPress}
    >
      <Icon icon={MOVE_ICONS.handover} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  avatarButton: { borderRadius: RADIUS.badge },
  avatarFrame: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: { position: 'absolute', right: -2, bottom: -2 },
  label: { paddingVertical: SPACING.sm },
});
