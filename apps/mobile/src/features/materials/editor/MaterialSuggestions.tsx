import { formatUnit, getStockKey, matchesQuery, type MaterialUnit } from '@logbook/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { Column, Row } from '../../../ui/layout/Box';
import { shortenName } from '../../../ui/shorten-name';
import { SPACING } from '../../../ui/theme/metrics';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { type KnownMaterial, useKnownMaterials } from '../stock-queries';

interface MaterialSuggestionsProps {
  projectId: string;
  name: string;
  unit: MaterialUnit | null;
  onSelect: (material: KnownMaterial) => void;
}

const MAX_SUGGESTION_COUNT = 20;

/** Offers the company's materials that match the typed `name`, each with its unit. */
export function MaterialSuggestions({
  projectId,
  name,
  unit,
  onSelect,
}: MaterialSuggestionsProps): ReactElement | null {
  const language = useLanguage();
  const joinDetails = useDetailJoin();
  const { width: windowWidth } = useWindowDimensions();
  const { data: materials = [] } = useKnownMaterials(projectId);
  const selectedKey = unit && getStockKey({ name, unit });
  const suggestions = materials
    .filter((material) => matchesQuery(name, [material.name]))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.every((material) => getStockKey(material) === selectedKey)) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    >
      <Row role="radiogroup" gap="sm" paddingX="gutter">
        {suggestions.map((material) => (
          <Column key={getStockKey(material)} style={{ maxWidth: windowWidth - 2 * SPACING.gutter }}>
            <ChoiceChip
              label={joinDetails([shortenName(material.name), formatUnit(material.unit, 1, language)])}
              isSelected={getStockKey(material) === selectedKey}
              onPress={() => onSelect(material)}
            />
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
});
