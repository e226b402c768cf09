import { canReadProject, type Member, type Project } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/feedback/Avatar';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row, Square } from '../../../ui/layout/Box';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/theme-context';
import { getFirstName } from '../../members/first-name';
import { useMembers } from '../../members/member-queries';
import { MemberPickerSheet } from '../../members/MemberPickerSheet';

interface AssigneeFieldProps {
  project: Project;
  value: string | null;
  onChange: (uid: string | null) => void;
}

const COLUMN_COUNT = 5;
const AVATAR_SIZE = 56;

/** Lists who can see a task of `project`: its workers first, then the managers. */
function listCandidates(members: Member[], project: Project): Member[] {
  const readers = members.filter((member) => member.active && canReadProject(member, project));
  return [...readers.filter(({ role }) => role === 'worker'), ...readers.filter(({ role }) => role !== 'worker')];
}

/** Returns the members that get an avatar, which always include `assignee`. */
function listVisibleMembers(candidates: Member[], assignee: Member | undefined): Member[] {
  const avatarCount = candidates.length > COLUMN_COUNT ? COLUMN_COUNT - 1 : COLUMN_COUNT;
  const firstCandidates = candidates.slice(0, avatarCount);
  if (!assignee || firstCandidates.includes(assignee)) return firstCandidates;
  return [assignee, ...firstCandidates].slice(0, COLUMN_COUNT - 1);
}

function MemberOption({
  member,
  isSelected,
  onPress,
}: {
  member: Member;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={member.displayName}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Column radius="round" style={[styles.ring, { borderColor: isSelected ? colors.selected : colors.transparent }]}>
        <Avatar member={member} size={AVATAR_SIZE} />
        {isSelected && (
          <Square size={22} radius="round" fill="selected" style={styles.checkMark}>
            <Icon icon={Check} size={14} strokeWidth={3} color="onSelected" />
          </Square>
        )}
      </Column>
      <Text
        variant="detail"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {getFirstName(member)}
      </Text>
    </Touchable>
  );
}

/** Pressing the selected member again leaves the task unassigned. */
export function AssigneeField({ project, value, onChange }: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignee = members.find((member) => member.uid === value);
  const candidates = listCandidates(members, project);
  const visibleMembers = listVisibleMembers(candidates, assignee);
  const hiddenCount = candidates.filter((member) => !visibleMembers.includes(member)).length;

  function selectFromPicker(uid: string | null): void {
    setIsPickerOpen(false);
    onChange(uid);
  }

  return (
    <>
      <SectionHeader title={t('tasks.assignee')} detail={assignee?.displayName} />
      <Row role="radiogroup" align="flex-start">
        {visibleMembers.map((member) => (
          <MemberOption
            key={member.uid}
            member={member}
            isSelected={member === assignee}
            onPress={() => onChange(member === assignee ? null : member.uid)}
          />
        ))}
        {hiddenCount > 0 && (
          <Touchable label={t('tasks.otherMembers')} style={styles.option} onPress={() => setIsPickerOpen(true)}>
            <Square size={AVATAR_SIZE} radius="round" fill="surfaceMuted" style={styles.hiddenCount}>
              <Text variant="headline" maxFontSizeMultiplier={1}>
                +{hiddenCount}
              </Text>
            </Square>
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('tasks.otherMembers')}
            </Text>
          </Touchable>
        )}
      </Row>
      {isPickerOpen && (
        <MemberPickerSheet
          title={t('tasks.assignee')}
          subtitle={project.name}
          members={candidates}
          selectionRole="radio"
          selectedUids={value === null ? [] : [value]}
          onChange={([uid = null]) => selectFromPicker(uid)}
          actions={
            <Button label={t('tasks.leaveUnassigned')} variant="neutral" onPress={() => selectFromPicker(null)} />
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: 2 },
  ring: { borderWidth: 2, padding: 2 },
  checkMark: { position: 'absolute', right: -4, bottom: -2 },
  hiddenCount: { margin: 4 },
});
