import { capitalizeText, formatDay, type LogEntry, normalizeText } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { useLanguage } from '../../../i18n/use-language';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/theme-context';
import { useMember } from '../../members/member-queries';
import { EntryContent } from '../entry/EntryContent';
import { RevisionLabel } from '../entry/RevisionLabel';

/** Marks each word of `text` that contains a word of `query`. */
function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  const { accent } = useColors();
  const queryWords = normalizeText(query).split(' ').filter(Boolean);
  return (
    <Text>
      {text.split(/([.,;:!?]*(?:\s+|$))/).map((word, index) =>
        queryWords.some((queryWord) => normalizeText(word).includes(queryWord)) ? (
          <Text key={index} weight="semiBold" color="onAccent" style={{ backgroundColor: accent }}>
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
}

export function SearchResult({ entry, query }: { entry: LogEntry; query: string }): ReactElement {
  const navigation = useNavigation();
  const dayText = capitalizeText(formatDay(entry.day, 'full', useLanguage()));
  const author = useMember(entry.authorUid);

  return (
    <Touchable
      label={`${dayText}, ${entry.formalText}`}
      fill="surface"
      onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
    >
      <Column gap="xs" paddingX="gutter" paddingY="md">
        <Row align="baseline" justify="space-between" isWrapping style={{ columnGap: SPACING.sm }}>
          <Text variant="label" weight="bold">
            {dayText}
          </Text>
          <Text variant="detail" color="textSecondary">
            {entry.visitor?.name ?? author?.displayName}
          </Text>
        </Row>
        <EntryContent
          entry={entry}
          text={<HighlightedText text={applyDisplaySpacing(entry.formalText)} query={query} />}
        />
        {entry.editedAt !== null && <RevisionLabel version={entry} />}
      </Column>
    </Touchable>
  );
}
