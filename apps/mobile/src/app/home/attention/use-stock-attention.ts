import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { useTranslation } from 'react-i18next';
import { useNegativeStock } from '../../../features/materials/stock-queries';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

export function useStockAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const { data: negativeStock = [] } = useNegativeStock();

  return negativeStock.map(({ project, name, materialCount }) => ({
    key: `stock-${project.id}`,
    kind: 'stock',
    icon: PackageMinus,
    tone: 'warning',
    title: t('materials.negativeStock'),
    subtitle: joinDetails([
      materialCount === 1 ? shortenName(name) : t('materials.count', { count: materialCount }),
      project.name,
    ]),
    onPress: () => navigation.navigate('Project', { projectId: project.id, screen: 'Materials' }),
  }));
}
