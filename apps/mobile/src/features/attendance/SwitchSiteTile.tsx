import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/input/Touchable';
import { Column } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { RADIUS } from '../../ui/theme/metrics';

interface SwitchSiteTileProps {
  fill: ColorName;
  color: ColorName;
  onPress: () => void;
}

/** The site switch beside a check-out button, with its label under the icon. */
export function SwitchSiteTile({ fill, color, onPress }: SwitchSiteTileProps): ReactElement {
  const { t } = useTranslation();
  const label = t('attendance.otherSite');

  return (
    <Touchable
      label={label}
      fill={fill}
      style={{ borderRadius: RADIUS.button, justifyContent: 'center' }}
      onPress={onPress}
    >
      <Column align="center" paddingX="md">
        <Icon icon={ArrowLeftRight} color={color} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}
