import { capitalizeText, type Day, getLocalDay } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../data/runtime-context';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { Avatar } from '../../../ui/feedback/Avatar';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { UnsentLabel } from '../../../ui/feedback/UnsentLabel';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useMember } from '../../members/member-queries';
import { FailureDetails } from '../../profile/FailureDetails';
import { discardMessage, retryMessage } from '../chat-actions';
import type { ChatRow } from './chat-rows';
import { MessageBubble } from './MessageBubble';

export const AVATAR_SIZE = 32;

function DayDivider({ day }: { day: Day }): ReactElement {
  const formatRelativeDay = useRelativeDayFormat();
  return (
    <Row gap="md" style={styles.divider}>
      <Column isFlexible fill="separator" style={styles.dividerLine} />
      <Text variant="caption" color="textSecondary" role="heading">
        {capitalizeText(formatRelativeDay(day))}
      </Text>
      <Column isFlexible fill="separator" style={styles.dividerLine} />
    </Row>
  );
}

export const MessageRow = memo(function MessageRow(row: ChatRow): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sender = useMember(row.uid);

  return (
    <Column gap="xs" paddingX="gutter" style={{ paddingTop: row.isFirstOfGroup ? SPACING.sm : 3 }}>
      {row.isFirstOfDay && <DayDivider day={getLocalDay(row.sentAt)} />}
      <Row gap="sm" align="flex-start" style={row.isOwn ? styles.ownMessage : styles.receivedMessage}>
        {!row.isOwn && (
          <Column style={styles.avatar}>
            {row.isFirstOfGroup && sender && <Avatar member={sender} size={AVATAR_SIZE} />}
          </Column>
        )}
        <MessageBubble row={row} senderName={sender?.displayName ?? ''} />
      </Row>
      {row.delivery === 'pending' && (
        <Row justify="flex-end" style={styles.status}>
          <UnsentLabel />
        </Row>
      )}
      {row.delivery === 'failed' && (
        <Column gap="sm" style={styles.status}>
          <Row justify="flex-end">
            <StatusLabel color="danger" icon={CircleAlert} text={t('chat.notSent')} />
          </Row>
          <FailureDetails
            key={row.id}
            title={t('commands.sendMessage')}
            recordedAt={row.sentAt}
            projectId={row.projectId}
            discardLabel={t('chat.discardMessage')}
            errorCode={row.errorCode}
            onRetry={() => retryMessage(runtime, row)}
            onDiscard={() => discardMessage(runtime, row)}
          />
        </Column>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  divider: { paddingVertical: 6 },
  dividerLine: { height: 1 },
  ownMessage: { justifyContent: 'flex-end', paddingLeft: 56 },
  receivedMessage: { paddingRight: SPACING.xl },
  status: { paddingBottom: SPACING.sm },
  avatar: { width: AVATAR_SIZE },
});
