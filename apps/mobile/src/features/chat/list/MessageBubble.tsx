import { formatTime } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../data/use-action';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { usePlatform } from '../../../platform/platform-context';
import { useToast } from '../../../ui/feedback/toast-store';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import type { ChatRow } from './chat-rows';
import { MESSAGE_PHOTO_SIZE, MessagePhoto } from './MessagePhoto';

const BUBBLE_COLORS = {
  received: { fill: 'surface', text: 'text', time: 'textSecondary' },
  sent: { fill: 'ownMessage', text: 'onPanel', time: 'onPanelSecondary' },
  pending: { fill: 'surfaceMuted', text: 'text', time: 'textSecondary' },
  failed: { fill: 'dangerMuted', text: 'text', time: 'textSecondary' },
} as const;

const PHOTO_MARGIN = 6;

/** A long press on the text copies it. */
export function MessageBubble({ row, senderName }: { row: ChatRow; senderName: string }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { clipboard, haptics } = usePlatform();
  const showToast = useToast();
  const { text, photoId, isOwn, delivery } = row;
  const colors = BUBBLE_COLORS[isOwn ? delivery : 'received'];
  const hasHeader = !isOwn && row.isFirstOfGroup;
  const isTimeInHeader = hasHeader && !isLargeText;
  const time = formatTime(row.sentAt);

  const copyText = useAction(async () => {
    await clipboard.copyText(text);
    haptics.playFeedback('medium');
    showToast({ tone: 'success', text: t('chat.copied') });
  });

  const timeLabel = (
    <Row gap="xs" style={styles.time}>
      <Text variant="caption" color={colors.time}>
        {time}
      </Text>
      {isOwn && <Icon icon={Check} size={14} isInline color={colors.time} />}
    </Row>
  );

  const header = hasHeader && (
    <Row aria-hidden gap="gutter" paddingX="md" style={styles.header}>
      <Text variant="caption" weight="bold" numberOfLines={1}>
        {senderName}
      </Text>
      {isTimeInHeader && timeLabel}
    </Row>
  );

  return (
    <Column
      fill={colors.fill}
      style={[isOwn ? styles.ownBubble : styles.receivedBubble, photoId !== null && styles.photoBubble]}
    >
      {photoId !== null && header}
      {photoId !== null && (
        <Column style={styles.photo}>
          <MessagePhoto photoId={photoId} isMessagePending={delivery === 'pending'} />
        </Column>
      )}
      <Touchable
        label={`${senderName}, ${time}: ${text || t('photos.photo')}`}
        disabled={text === ''}
        accessibilityActions={[{ name: 'activate', label: t('chat.copy') }]}
        onAccessibilityAction={() => copyText.mutate()}
        onLongPress={() => copyText.mutate()}
        style={text !== '' && styles.copyTarget}
      >
        {photoId === null && header}
        <Row
          align="flex-end"
          paddingX="md"
          isWrapping
          style={[styles.content, hasHeader && (photoId === null || text === '') && styles.contentBelowHeader]}
        >
          {text !== '' && <Text color={colors.text}>{applyDisplaySpacing(text)}</Text>}
          {!isTimeInHeader && delivery === 'sent' && timeLabel}
        </Row>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  ownBubble: { flexShrink: 1, borderRadius: RADIUS.button, borderBottomRightRadius: 4 },
  receivedBubble: { flexShrink: 1, borderRadius: RADIUS.button, borderTopLeftRadius: 4 },
  photoBubble: { width: MESSAGE_PHOTO_SIZE + 2 * PHOTO_MARGIN, flexShrink: 0 },
  header: { paddingTop: SPACING.sm },
  photo: { paddingTop: PHOTO_MARGIN, paddingHorizontal: PHOTO_MARGIN },
  copyTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { columnGap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  contentBelowHeader: { paddingTop: 0 },
  time: { marginLeft: 'auto' },
});
