import type { Tool } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { MOVE_ICONS } from '../tool-icons';

interface RowButtonProps {
  tool: Tool;
  onPress: () => void;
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

export function HandoverButton({ tool, onPress }: RowButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('tools.handOverNamed', { name: tool.name })}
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
  label: { paddingVertical: SPACING.sm },
});
