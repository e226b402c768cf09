import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Touchable } from '../../../ui/input/Touchable';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import type { PhotoDraft } from './photo-draft-table';
import { PhotoDraftThumbnail } from './PhotoDraftThumbnail';

interface DraftSelectorProps {
  drafts: PhotoDraft[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Chooses which of several picked photos the annotator shows. */
export function DraftSelector({ drafts, selectedIndex, onSelect }: DraftSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {drafts.map((draft, index) => (
        <Touchable
          key={draft.id}
          role="radio"
          label={t('photos.position', { number: index + 1, total: drafts.length })}
          aria-checked={index === selectedIndex}
          fill={index === selectedIndex ? 'accent' : 'transparent'}
          style={styles.item}
          onPress={() => onSelect(index)}
        >
          <PhotoDraftThumbnail draft={draft} size={50} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  item: { padding: 3, borderRadius: RADIUS.field + 3 },
});
