import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../ui/feedback/CountBadge';
import { ICON_TILE_SIZE } from '../../ui/feedback/IconTile';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { getFirstName } from '../members/first-name';
import { useMember } from '../members/member-queries';
import { useProject } from '../projects/project-queries';
import { ProjectThumbnail } from '../projects/ProjectThumbnail';
import { useUnreadChats } from './chat-queries';
import type { UnreadChat } from './chat-table';

function UnreadChatRow({ unreadCount, newestMessage: { projectId, uid, text } }: UnreadChat): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: project } = useProject(projectId);
  const sender = useMember(uid);
  const preview = text.replace(/\s+/g, ' ') || t('photos.photo');

  return (
    <ListRow
      title={project?.name ?? ''}
      subtitle={sender ? `${getFirstName(sender)}: ${preview}` : preview}
      isSubtitlePreview
      leading={<ProjectThumbnail projectId={projectId} size={ICON_TILE_SIZE} />}
      trailing={<CountBadge count={unreadCount} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Project', { projectId, screen: 'Chat' })}
    />
  );
}

/** The chats with unread messages, each with its newest one. */
export function NewMessagesSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: chats = [] } = useUnreadChats();
  if (chats.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('chat.newMessages')} />
      <ListGroup leadingWidth={ICON_TILE_SIZE}>
        {chats.map((chat) => (
          <UnreadChatRow key={chat.newestMessage.projectId} {...chat} />
        ))}
      </ListGroup>
    </>
  );
}
