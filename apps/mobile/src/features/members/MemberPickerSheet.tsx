import { matchesQuery, type Member } from '@logbook/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleId } from '../../data/toggle-id';
import { Avatar } from '../../ui/feedback/Avatar';
import { SearchField } from '../../ui/input/SearchField';
import { Column } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { Text } from '../../ui/Text';

interface MemberPickerSheetProps {
  title: string;
  subtitle?: string;
  caption?: string;
  members: Member[];
  /** The text under a member's name. The default is their trade or role. */
  findSubtitle?: (member: Member) => string | undefined;
  /** `radio` selects one member and `checkbox` any number. */
  selectionRole: 'radio' | 'checkbox';
  selectedUids: string[];
  onChange: (selectedUids: string[]) => void;
  actions: ReactNode;
  onClose: () => void;
}

const MIN_MEMBER_COUNT_FOR_SEARCH = 7;

export function MemberPickerSheet({
  members,
  findSubtitle,
  selectionRole,
  selectedUids,
  onChange,
  ...sheetProps
}: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingMembers = members.filter((member) => matchesQuery(query, [member.displayName, member.trade]));

  function toggleMember(uid: string): void {
    onChange(selectionRole === 'radio' ? [uid] : toggleId(selectedUids, uid));
  }

  return (
    <BottomSheet {...sheetProps} isList>
      {members.length >= MIN_MEMBER_COUNT_FOR_SEARCH && (
        <Column paddingX="gutter" paddingY="sm">
          <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
        </Column>
      )}
      {matchingMembers.length === 0 && (
        <Column paddingX="gutter" paddingY="sm">
          <Text color="textSecondary">{t('members.noMatch')}</Text>
        </Column>
      )}
      <ListGroup leadingWidth={40}>
        {matchingMembers.map((member) => (
          <ListRow
            key={member.uid}
            title={member.displayName}
            subtitle={findSubtitle?.(member) ?? member.trade ?? t(`members.roles.${member.role}`)}
            isSubtitlePreview
            leading={<Avatar member={member} />}
            selection={{ role: selectionRole, isSelected: selectedUids.includes(member.uid) }}
            onPress={() => toggleMember(member.uid)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
