import { formatDay, formatTime, getLocalDay, getRevisionKind, getRevisionTime, type LogEntry } from '@logbook/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { useMemberNameLookup } from '../../members/use-member-name-lookup';

const ICON_BY_KIND = { created: NotebookPen, edited: Pencil, deleted: Trash };

/** The number of characters that fit beside the icon on a narrow phone. */
const MAX_LINE_LENGTH = 42;

/** When a version of an entry was written, and who edited or deleted it. */
export function RevisionLabel({ version, isAddendum }: { version: LogEntry; isAddendum?: boolean }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin(MAX_LINE_LENGTH);
  const getMemberName = useMemberNameLookup();
  const kind = getRevisionKind(version);
  const revisedAt = getRevisionTime(version);
  const timeText = t(`entry.revisions.${kind}`, {
    day: formatDay(getLocalDay(revisedAt), 'numeric', useLanguage()),
    time: formatTime(revisedAt),
  });
  const text = joinDetails([timeText, kind !== 'created' && getMemberName(version.editedBy ?? version.authorUid)]);
  const color = isAddendum ? 'info' : 'textSecondary';
  return <StatusLabel color={kind === 'deleted' ? 'danger' : color} icon={ICON_BY_KIND[kind]} text={text} />;
}
