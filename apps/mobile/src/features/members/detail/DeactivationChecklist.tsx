import { formatTime, getLocalDay, type Member, type Shift } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { ICON_TILE_SIZE, IconTile } from '../../../ui/feedback/IconTile';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { getToolIcon } from '../../tools/tool-icons';
import { useMemberTools } from '../../tools/tool-queries';
import { useLastSync, useMemberOpenShifts } from './deactivation-queries';

function LastSyncRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  const { data, isError } = useLastSync(member);

  function formatTitle(): string {
    if (!data) return t(isError ? 'members.lastSync.unknown' : 'members.lastSync.loading');
    if (data.lastSyncedAt === null) return t('members.lastSync.never');
    const day = formatRelativeDay(getLocalDay(data.lastSyncedAt));
    return t('members.lastSync.at', { day, time: formatTime(data.lastSyncedAt) });
  }

  return (
    <ListRow
      title={formatTitle()}
      subtitle={t('members.lastSync.hint')}
      leading={<IconTile icon={Smartphone} tone="info" />}
    />
  );
}

/** What the member leaves unfinished. Each such row calls `onNavigate` and opens the screen that resolves it. */
export function DeactivationChecklist({
  member,
  onNavigate,
}: {
  member: Member;
  onNavigate: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRelativeDay = useRelativeDayFormat();
  const joinDetails = useDetailJoin();
  const { data: openShifts } = useMemberOpenShifts(member);
  const { data: tools } = useMemberTools(member.uid);
  const doneTile = <IconTile icon={Check} tone="success" />;

  function openShift({ uid, day }: Shift): void {
    onNavigate();
    navigation.navigate('MemberMonth', { uid, day });
  }

  function openTool(toolId: string): void {
    onNavigate();
    navigation.navigate('Tool', { toolId });
  }

  return (
    <ListGroup leadingWidth={ICON_TILE_SIZE}>
      {member.hasAccount && <LastSyncRow member={member} />}
      {openShifts?.length === 0 && <ListRow title={t('members.deactivation.noShift')} leading={doneTile} />}
      {openShifts?.map((shift) => (
        <ListRow
          key={shift.id}
          title={t('members.deactivation.openShift')}
          subtitle={joinDetails([
            t('members.deactivation.checkedIn', { day: formatRelativeDay(shift.day), time: formatTime(shift.inAt) }),
            shift.projectName,
          ])}
          leading={<IconTile icon={ClockAlert} tone="warning" />}
          onPress={() => openShift(shift)}
        />
      ))}
      {tools?.length === 0 && <ListRow title={t('members.deactivation.noTools')} leading={doneTile} />}
      {tools?.map((tool) => (
        <ListRow
          key={tool.id}
          title={tool.name}
          subtitle={t('members.deactivation.heldTool')}
          leading={<IconTile icon={getToolIcon(tool.name)} tone="warning" />}
          onPress={() => openTool(tool.id)}
        />
      ))}
    </ListGroup>
  );
}
