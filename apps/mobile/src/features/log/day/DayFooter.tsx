import { capitalizeText } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import Search from 'lucide-react-native/icons/search';
import Signature from 'lucide-react-native/icons/signature';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeekdayFormat } from '../../../data/use-weekday-format';
import { ICON_TILE_SIZE, IconTile } from '../../../ui/feedback/IconTile';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { Separator } from '../../../ui/layout/Separator';
import type { DayViewProps } from './DayHeader';
import { usePreviousEntryDay } from './use-previous-entry-day';

/** The less frequent actions of the log, under the day's entries. */
export function DayFooter({ project, dayLog, onSelectDay }: DayViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId, day, signatures } = dayLog;
  const formatWithWeekday = useWeekdayFormat();
  const previousDay = usePreviousEntryDay(dayLog);
  const isActive = project.status === 'active';

  return (
    <>
      <Separator />
      <ListGroup leadingWidth={ICON_TILE_SIZE}>
        {isActive && signatures.length > 0 && (
          <ListRow
            title={t('signing.countersign')}
            subtitle={t('signing.countersignHint')}
            leading={<IconTile icon={Signature} />}
            onPress={() => navigation.navigate('Countersign', { projectId, day })}
          />
        )}
        {previousDay !== undefined && dayLog.entries.length === 0 && (
          <ListRow
            title={t('log.previousEntry')}
            subtitle={capitalizeText(formatWithWeekday(previousDay))}
            leading={<IconTile icon={ArrowLeftToLine} />}
            onPress={() => onSelectDay(previousDay)}
          />
        )}
        {isActive && (
          <ListRow
            title={t('visitor.title')}
            subtitle={t('visitor.menuHint')}
            leading={<IconTile icon={UserPen} />}
            onPress={() => navigation.navigate('VisitorEntry', { projectId, day })}
          />
        )}
        <ListRow
          title={t('log.search')}
          leading={<IconTile icon={Search} />}
          onPress={() => navigation.navigate('LogSearch', { projectId })}
        />
      </ListGroup>
    </>
  );
}
