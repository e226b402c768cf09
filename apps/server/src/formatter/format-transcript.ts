import { ApiError, type FormattedLog, MAX_FORMAL_TEXT_LENGTH, MAX_TRANSCRIPT_LENGTH } from '@logbook/domain';
import { extractMachines } from './items/extract-machines';
import { extractMaterials } from './items/extract-materials';
import { listMentions } from './items/list-mentions';
import { parseTranscript } from './parse-transcript';
import { formatText } from './rewriting/format-text';
import { rewriteClauses } from './rewriting/rewrite-clauses';
import { tokenizeTranscript } from './words/tokenize-transcript';

function validateTranscript(transcript: string): void {
  if (transcript.trim() === '') throw new ApiError('invalid_input', 'transcript is empty');
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    throw new ApiError(
      'invalid_input',
      `transcript has ${transcript.length} characters, more than the limit of ${MAX_TRANSCRIPT_LENGTH}`,
    );
  }
}

/** Rewrites `transcript` in formal Slovak and extracts its materials and machines. */
export function formatTranscript(transcript: string): FormattedLog {
  validateTranscript(transcript);
  const clauses = parseTranscript(transcript);
  const mentions = listMentions(clauses);
  const rewrittenText = formatText(rewriteClauses(clauses, mentions), /[.!?]$/.test(transcript.trimEnd()));

  // Fillers alone leave no text, and slang alone can outgrow the limit. The spoken words are then kept.
  const isUsable = rewrittenText !== '' && rewrittenText.length <= MAX_FORMAL_TEXT_LENGTH;
  const formalText = isUsable ? rewrittenText : formatText([{ parts: tokenizeTranscript(transcript) }], false);
  return { formalText, materials: extractMaterials(mentions), machines: extractMachines(clauses) };
}
