import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { ListRow } from '../layout/ListRow';
import { useColors } from '../theme/theme-context';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  leading: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row with the system's switch. The whole row is the control. */
export function SwitchRow({ title, leading, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        trackColor={{ true: colors.success, false: colors.border }}
        thumbColor={value ? colors.surface : colors.onPanel}
      />
    </View>
  );

  return (
    <Touchable role="switch" label={title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={title} leading={leading} trailing={indicator} />
    </Touchable>
  );
}
