import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from './StatusLabel';

export function UnsentLabel(): ReactElement {
  const { t } = useTranslation();
  return <StatusLabel color="info" icon={Clock} text={t('sync.pending')} />;
}
