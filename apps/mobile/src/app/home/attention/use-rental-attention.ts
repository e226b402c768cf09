import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { useMembers } from '../../../features/members/member-queries';
import { useEndingRentals } from '../../../features/tools/tool-queries';
import { useRentalLabel } from '../../../features/tools/use-rental-label';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

export function useRentalAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const findRentalLabel = useRentalLabel();
  const { data: tools = [] } = useEndingRentals(useToday());
  const { data: members = [] } = useMembers();

  return tools.flatMap((tool) => {
    const label = findRentalLabel(tool);
    if (!label?.tone) return [];

    const holder = members.find(({ uid }) => uid === tool.holderUid);
    return {
      key: `rental-${tool.id}`,
      kind: 'rental',
      icon: CalendarClock,
      tone: label.tone,
      title: label.text,
      subtitle: joinDetails([shortenName(tool.name), holder?.displayName ?? t(`tools.statuses.${tool.status}`)]),
      onPress: () => navigation.navigate('Tool', { toolId: tool.id }),
    };
  });
}
