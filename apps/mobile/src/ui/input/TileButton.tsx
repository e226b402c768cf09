import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Column } from '../layout/Box';
import { Text } from '../Text';
import { RADIUS } from '../theme/metrics';
import { Touchable } from './Touchable';

interface TileButtonProps {
  icon: IconComponent;
  label: string;
  /** Ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

/** A compact button with its label under the icon, beside a screen's main action. */
export function TileButton({ icon, label, isBusy = false, onPress }: TileButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      fill="surfaceMuted"
      style={{ alignSelf: 'stretch', justifyContent: 'center', borderRadius: RADIUS.button }}
      onPress={() => onPress()}
    >
      <Column align="center" justify="center" paddingX="xs" style={{ minWidth: 60, minHeight: 60, gap: 2 }}>
        <Icon icon={icon} />
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}
