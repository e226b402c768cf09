import { capitalizeText, formatTemperature, getSkyCondition, type Weather } from '@logbook/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/input/Button';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { ChoiceGrid } from '../../../ui/input/ChoiceGrid';
import { IconButton } from '../../../ui/input/IconButton';
import { Row } from '../../../ui/layout/Box';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { SKY_ICONS } from './weather-icons';

interface ObservedWeatherSheetProps {
  weather: Weather | null;
  onSave: (weather: Weather) => void;
  onClose: () => void;
}

/** One WMO weather code for each sky condition. */
const SKY_CODES = [0, 2, 3, 45, 63, 73, 95];
const DEFAULT_TEMP_C = 10;
const MAX_ABSOLUTE_TEMP_C = 45;
/** Keeps `−45 °C` on one line between the two buttons. */
const MAX_TEMPERATURE_FONT_SCALE = 1.1;

/** Records what the author sees. Only saving makes the weather `observed`; closing the sheet changes nothing. */
export function ObservedWeatherSheet({ weather, onSave, onClose }: ObservedWeatherSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const [code, setCode] = useState(weather?.code ?? null);
  const [tempC, setTempC] = useState(Math.round(weather?.tempC ?? DEFAULT_TEMP_C));

  function saveWeather(): void {
    onClose();
    onSave({ tempC, code, precipMm: null, windKmh: null, source: 'observed' });
  }

  return (
    <BottomSheet
      title={t('weather.observedTitle')}
      subtitle={t('weather.observedHint')}
      actions={<Button label={t('weather.save')} isDisabled={code === null} onPress={saveWeather} />}
      onClose={onClose}
    >
      <Row justify="space-between" paddingY="sm">
        <IconButton
          icon={Minus}
          fill="surfaceMuted"
          label={t('weather.colder')}
          isDisabled={tempC <= -MAX_ABSOLUTE_TEMP_C}
          onPress={() => setTempC(tempC - 1)}
        />
        <Text variant="timer" aria-live="polite" isTabular maxFontSizeMultiplier={MAX_TEMPERATURE_FONT_SCALE}>
          {formatTemperature(tempC, language)}
        </Text>
        <IconButton
          icon={Plus}
          fill="surfaceMuted"
          label={t('weather.warmer')}
          isDisabled={tempC >= MAX_ABSOLUTE_TEMP_C}
          onPress={() => setTempC(tempC + 1)}
        />
      </Row>
      {/* At a large font size, one column would hide rain and snow. */}
      <ChoiceGrid hasShortLabels={isLargeText}>
        {SKY_CODES.map((skyCode) => {
          const sky = getSkyCondition(skyCode);
          const isSelected = code !== null && getSkyCondition(code) === sky;
          return (
            <ChoiceChip
              key={sky}
              label={capitalizeText(t(`weather.sky.${sky}`))}
              icon={isLargeText ? undefined : SKY_ICONS[sky]}
              isSelected={isSelected}
              onPress={() => setCode(skyCode)}
            />
          );
        })}
      </ChoiceGrid>
    </BottomSheet>
  );
}
