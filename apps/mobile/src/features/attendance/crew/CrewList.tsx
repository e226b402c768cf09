import { formatTime } from '@logbook/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { toggleId } from '../../../data/toggle-id';
import { Avatar } from '../../../ui/feedback/Avatar';
import { Button } from '../../../ui/input/Button';
import { TextButton } from '../../../ui/input/TextButton';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import type { CrewCandidate } from './crew-candidates';

interface CrewListProps {
  candidates: CrewCandidate[];
  selectedUids: string[];
  onChange: (selectedUids: string[]) => void;
}

export function CrewList({ candidates, selectedUids, onChange }: CrewListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isOnline = useSyncState((state) => state.status === 'online');
  const isEveryoneSelected = selectedUids.length === candidates.length;
  const toggleProps = {
    icon: ListChecks,
    label: t(isEveryoneSelected ? 'attendance.crew.selectNone' : 'attendance.crew.selectAll'),
    onPress: () => onChange(isEveryoneSelected ? [] : candidates.map(({ member }) => member.uid)),
  };

  function getSubtitleProps({ member, shift, absence }: CrewCandidate): {
    subtitle: string;
    subtitleColor?: 'warning' | 'info';
  } {
    if (shift) return { subtitle: t('attendance.crew.since', { time: formatTime(shift.inAt) }) };
    if (absence) return { subtitle: t(`absences.kinds.${absence.kind}`), subtitleColor: 'warning' };
    if (member.isPending && !isOnline) return { subtitle: t('sync.pending'), subtitleColor: 'info' };
    return { subtitle: member.trade ?? t(`members.roles.${member.role}`) };
  }

  return (
    <>
      <SectionHeader title={t('attendance.people')}>{!isLargeText && <TextButton {...toggleProps} />}</SectionHeader>
      {isLargeText && <Button {...toggleProps} variant="neutral" size="small" />}
      <ListGroup leadingWidth={40}>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.member.uid}
            title={candidate.member.displayName}
            {...getSubtitleProps(candidate)}
            leading={<Avatar member={candidate.member} />}
            selection={{ role: 'checkbox', isSelected: selectedUids.includes(candidate.member.uid) }}
            onPress={() => onChange(toggleId(selectedUids, candidate.member.uid))}
          />
        ))}
      </ListGroup>
    </>
  );
}
