import {
  type DaySignature,
  formatDuration,
  getRevisionTime,
  isRevisionSigned,
  listEntryVersions,
  type LogEntry,
  sumCrewMinutes,
} from '@logbook/domain';
import type { PdfDocument } from '../pdf/create-document';
import { reserveHeight } from '../pdf/reserve-height';
import { INK_HEIGHT } from '../pdf/signature-ink';
import { drawSignatureLines, SIGNATURE_LINE_Y, type SignatureLine } from '../pdf/signature-lines';
import type { Table } from '../pdf/table';
import { BLOCK_GAP, PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatDateTime, formatPersonCount, formatSingleLine, NO_VALUE } from '../report-texts';
import { formatEntryReference } from './entry-texts';
import type { LogReportDay } from './load-log-report';
import { getPhotoNumber } from './photo-grid';

const PARTY_NAMES = { manager: 'Za zhotoviteľa', supervisor: 'Za klienta alebo stavebný dozor' };
const SIGNED_PARTY_NAMES = { ...PARTY_NAMES, supervisor: 'Stavebný dozor' };
const LINES_PER_ROW = 2;
const SIGNER_WIDTH = 130;

/** A party that has not signed gets an empty line, for a signature on paper. */
function listPartyLines(signatures: DaySignature[], role: DaySignature['signerRole']): SignatureLine[] {
  const lines = signatures
    .filter((signature) => signature.signerRole === role)
    .map(({ signerName, signedAt, strokes }) => ({
      label: formatSingleLine(`${SIGNED_PARTY_NAMES[role]}: ${signerName}`),
      note: `Podpísané ${formatDateTime(signedAt)}`,
      strokes,
    }));
  return lines.length > 0 ? lines : [{ label: PARTY_NAMES[role] }];
}

/** The lines lie at the bottom of the page, unless more content follows them. */
export function drawDaySignatures(document: PdfDocument, signatures: DaySignature[], isLastBlock: boolean): void {
  const lines = [...listPartyLines(signatures, 'manager'), ...listPartyLines(signatures, 'supervisor')];
  if (isLastBlock && lines.length === LINES_PER_ROW) {
    drawSignatureLines(document, lines);
    return;
  }

  for (let index = 0; index < lines.length; index += LINES_PER_ROW) {
    if (index > 0) reserveHeight(document, 0);
    const lineY = Math.min(document.y + INK_HEIGHT, SIGNATURE_LINE_Y);
    drawSignatureLines(document, lines.slice(index, index + LINES_PER_ROW), lineY);
    document.y += BLOCK_GAP;
  }
}

function formatVersionReference(version: LogEntry): string {
  const reference = formatEntryReference(version);
  return version.editedAt === null ? reference : `${reference} (stav k ${formatDateTime(getRevisionTime(version))})`;
}

function formatScope(signature: DaySignature, reportDay: LogReportDay): string {
  const { photoIds, summary, refusedItemCount } = signature;
  const versions = [...reportDay.entries, ...reportDay.addenda.entries].flatMap(listEntryVersions);
  const references = versions.filter((version) => isRevisionSigned(version, signature)).map(formatVersionReference);
  const photoNumbers = photoIds.map((id) => getPhotoNumber(reportDay, id)).sort((left, right) => left - right);
  return [
    `Záznamy: ${[...new Set(references)].join(', ') || NO_VALUE}`,
    `Fotky: ${photoNumbers.join(', ') || NO_VALUE}`,
    `${formatPersonCount(summary.crew.length)}, spolu ${formatDuration(sumCrewMinutes(summary.crew))}`,
    ...(refusedItemCount > 0 ? [`Ďalšie položky, ktoré denník neprijal: ${refusedItemCount}`] : []),
  ].join(' · ');
}

/** States what each signer saw. It has no rows when all of them saw exactly the content above the signatures. */
export function createSignatureScopeTable(reportDay: LogReportDay): Table {
  const { signatures } = reportDay;
  const rows = signatures.map((signature) => [
    { text: formatSingleLine(signature.signerName), note: formatDateTime(signature.signedAt) },
    formatScope(signature, reportDay),
  ]);
  const hasOneScope = new Set(rows.map(([, scope]) => scope)).size <= 1;
  const hasRefusedItems = signatures.some((signature) => signature.refusedItemCount > 0);
  return {
    title: 'Rozsah podpisov',
    columns: [{ width: SIGNER_WIDTH, style: TEXT_STYLES.strong }, { width: PAGE.width - SIGNER_WIDTH }],
    rows: hasOneScope && !hasRefusedItems ? [] : rows,
  };
}
