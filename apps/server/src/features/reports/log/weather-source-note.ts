import { hasProviderWeather, listActualReadings, listEntryVersions, WEATHER_ATTRIBUTION } from '@logbook/domain';
import type { PdfDocument } from '../pdf/create-document';
import { drawText, measureTextWidth } from '../pdf/text';
import { BLOCK_GAP, COLORS, PAGE, TEXT_STYLES } from '../pdf/theme';
import { WEATHER_SOURCE_NAMES } from './entry-texts';
import type { LogReportDay } from './load-log-report';

const LINK_STYLE = { ...TEXT_STYLES.note, color: COLORS.info };
const NOTE_GAP = 4;

/** Names the source of the weather under the stat box that was just drawn, and links the provider. */
export function drawWeatherSourceNote(document: PdfDocument, { summary, entries, addenda }: LogReportDay): void {
  const sourceNames = new Set(
    listActualReadings(summary.weatherReadings).map(({ source }) => WEATHER_SOURCE_NAMES[source]),
  );
  const versions = [...entries, ...addenda.entries].flatMap(listEntryVersions);
  const needsAttribution = hasProviderWeather([...summary.weatherReadings, ...versions.map(({ weather }) => weather)]);
  if (sourceNames.size === 0 && !needsAttribution) return;

  const box = { x: PAGE.left, y: document.y - BLOCK_GAP + NOTE_GAP, width: PAGE.width };
  if (sourceNames.size > 0) drawText(document, `Počasie ${[...sourceNames].join(' a ')}`, TEXT_STYLES.note, box);
  if (needsAttribution) {
    const { text, url } = WEATHER_ATTRIBUTION;
    const width = measureTextWidth(document, text, LINK_STYLE);
    drawText(document, text, LINK_STYLE, { ...box, align: 'right' });
    document.link(PAGE.right - width, box.y, width, document.y - box.y, url);
  }
  document.y += BLOCK_GAP / 2;
}
