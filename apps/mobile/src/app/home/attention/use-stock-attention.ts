import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { useTranslation } from 'react-i18next';
import { useNegativeStock } from '../../../features/materials/stock-queries';
import { shortenName } from '../../../ui/shorten-name';
import type { AttentionItem } from './attention-item';

export function useStockAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: negativeStock = [] } = useNegativeStock();

  return negativeStock.map(({ project, name, materialCount }) => ({
    key: `stock-${project.id}`,
    kind: 'stock',
    icon: PackageMinus,
    tone: 'warning',
    title: t('materials.negativeStock'),
    subtitle: `${materialCount === 1 ? shortenName(name) : t('materials.count', { count: materialCount })}\u00a0· ${project.name}`,
    onPress: () => navigation.navigate('Project', { projectId: project.id, screen: 'Materials' }),
  }));
}
