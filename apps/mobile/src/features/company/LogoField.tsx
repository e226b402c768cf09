import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import type { PickedImage } from '../../platform/image-picker';
import type { ImageSource } from '../../platform/native-views';
import { usePlatform } from '../../platform/platform-context';
import { IconTile } from '../../ui/feedback/IconTile';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';

const LOGO_SIZE = 52;

export function LogoField({
  source,
  onPick,
}: {
  source: ImageSource | null;
  onPick: (logo: PickedImage) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { imagePicker } = usePlatform();
  const pickLogo = useAction(async () => {
    const [logo] = await imagePicker.pickImages({ selectionLimit: 1, format: 'png' });
    if (logo) onPick(logo);
  });

  return (
    <Row gap="md" isWrapping>
      {source ? (
        <ImageTile size={LOGO_SIZE} source={source} contentFit="contain" />
      ) : (
        <IconTile icon={ImagePlus} size={LOGO_SIZE} />
      )}
      <Column isFlexible style={isLargeText && { minWidth: '70%' }}>
        <Text variant="label">{t('company.logo')}</Text>
        <Text variant="detail" color="textSecondary">
          {t('company.logoHint')}
        </Text>
      </Column>
      <Column style={isLargeText && { width: '100%' }}>
        <Button
          label={t(source ? 'common.change' : 'common.choose')}
          variant="neutral"
          size="small"
          onPress={pickLogo.mutate}
        />
      </Column>
    </Row>
  );
}
