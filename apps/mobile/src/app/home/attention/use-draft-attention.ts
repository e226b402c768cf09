import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useInstantFormat } from '../../../data/use-instant-format';
import { useDrafts } from '../../../features/log/drafts/draft-queries';
import { useProjects } from '../../../features/projects/project-queries';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

const QUEUED_STYLE = { icon: Clock, tone: 'info', titleKey: 'home.attention.draftQueued' } as const;
const STYLE_BY_STATUS = {
  recording: QUEUED_STYLE,
  processing: QUEUED_STYLE,
  draft: { icon: NotebookPen, tone: 'info', titleKey: 'home.attention.draftReady' },
  failed: { icon: CircleAlert, tone: 'danger', titleKey: 'processing.failed' },
} as const;

export function useDraftAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const navigation = useNavigation();
  const formatInstant = useInstantFormat();
  const { data: drafts = [] } = useDrafts();
  const { data: projects = [] } = useProjects();

  return drafts.map((draft) => {
    const { titleKey, ...style } = STYLE_BY_STATUS[draft.status];
    const projectName = projects.find((project) => project.id === draft.projectId)?.name;
    return {
      ...style,
      key: draft.id,
      kind: 'draft',
      title: t(titleKey),
      subtitle: joinDetails([projectName && shortenName(projectName), formatInstant(draft.createdAt)]),
      onPress: () => navigation.navigate('LogDraft', { draftId: draft.id }),
    };
  });
}
