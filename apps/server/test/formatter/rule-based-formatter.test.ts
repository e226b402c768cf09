import { expect, test } from 'vitest';
import { createRuleBasedFormatter } from '../../src/formatter/rule-based-formatter';

const formatter = createRuleBasedFormatter();

test('turns a dictation into formal text, materials and machines', async () => {
  const result = await formatter.formatTranscript('ráno sme liali betón, 3 kubíky, bager tu bol do obeda');

  expect(result).toEqual({
    formalText: 'Ráno sa ukladali 3 m³ betónu. Rýpadlo bolo na stavbe do obeda.',
    materials: [{ name: 'Betón', qty: 3, unit: 'm³', direction: 'used' }],
    machines: ['Rýpadlo'],
  });
});

test('keeps a transcript that has only fillers', async () => {
  expect(await formatter.formatTranscript('no hej')).toEqual({ formalText: 'No hej.', materials: [], machines: [] });
});

test('rejects a blank transcript', async () => {
  await expect(formatter.formatTranscript(' \n')).rejects.toMatchObject({
    code: 'invalid_input',
    message: 'transcript is empty',
  });
});

test('rejects a transcript over 10,000 characters', async () => {
  await expect(formatter.formatTranscript('a'.repeat(10_001))).rejects.toMatchObject({
    code: 'invalid_input',
    message: 'transcript has 10001 characters, more than the limit of 10000',
  });
});
