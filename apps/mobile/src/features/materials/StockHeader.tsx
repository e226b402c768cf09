import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout/Box';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Separator } from '../../ui/layout/Separator';
import { useIsLargeText } from '../../ui/theme/theme-context';

export function StockHeader(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Column paddingX="gutter" paddingY="sm">
        <SectionHeader title={t('materials.onSite')} detail={isLargeText ? undefined : t('materials.remaining')} />
      </Column>
      <Separator />
    </>
  );
}
