import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Shapes from 'lucide-react-native/icons/shapes';
import Signpost from 'lucide-react-native/icons/signpost';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ICON_TILE_SIZE, IconTile } from '../../ui/feedback/IconTile';
import { BottomInset } from '../../ui/layout/BottomInset';
import { Column, Row } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';

const DATA_SOURCES = [
  { name: 'map', icon: MapPinned },
  { name: 'towns', icon: Signpost },
  { name: 'addresses', icon: House },
  { name: 'weather', icon: CloudSun },
  { name: 'climate', icon: Thermometer },
  { name: 'fonts', icon: CaseSensitive },
  { name: 'icons', icon: Shapes },
] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Screen>
      <NavigationBar title={t('profile.licences.title')} />
      <ScrollContent>
        <ListGroup leadingWidth={ICON_TILE_SIZE}>
          {DATA_SOURCES.map(({ name, icon }) => (
            <Row key={name} align="flex-start" gap="md" paddingX="gutter" paddingY="md">
              {!isLargeText && <IconTile icon={icon} />}
              <Column isFlexible>
                <Text variant="label">{t(`profile.licences.${name}.title`)}</Text>
                <Text variant="detail" color="textSecondary" selectable>
                  {t(`profile.licences.${name}.credit`)}
                </Text>
              </Column>
            </Row>
          ))}
        </ListGroup>
        <BottomInset />
      </ScrollContent>
    </Screen>
  );
}
