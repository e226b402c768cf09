import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildEntryForm, buildMaterialRow } from '../support/test-drafts';
import { buildMaterialMove } from '../support/test-entities';
import { openDraft } from './support/log-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('a material row', () => {
  const form = buildEntryForm({ materials: [buildMaterialRow()] });
  const records = { materialMove: [buildMaterialMove()] };

  test('shows what will remain', async () => {
    await openDraft({ form }, { records });

    await fillField('Quantity of Betón', '2,5');

    expect(screen.getByText('7.5 m³')).toBeOnTheScreen();
  });

  test('blocks the confirmation with an ambiguous quantity', async () => {
    const { api } = await openDraft({ form });
    await fillField('Quantity of Betón', '1,250');

    await pressButton('Confirm entry');

    expect(screen.getByText(/^The comma could separate thousands or decimals/)).toBeOnTheScreen();
    expect(api.listInputs('createLogEntry')).toEqual([]);
  });

  test('takes the stock row that the author chooses', async () => {
    const materials = [buildMaterialRow({ candidateNames: ['Betón C16/20', 'Betón C25/30'] })];
    await openDraft({ form: buildEntryForm({ materials }) });

    await pressControl('radio', 'Betón C25/30');

    expect(screen.getByLabelText('Quantity of Betón C25/30')).toHaveDisplayValue('3');
  });

  test('is added with the unit of its stock row', async () => {
    await openDraft({}, { records });
    await pressButton('Add');

    await pressButton(/^Betón/);

    expect(screen.getByRole('button', { name: 'Unit, m³' })).toBeOnTheScreen();
  });

  test('labels the stock of each suggestion at font scale 2', async () => {
    await openDraft({ form }, { records, window: { fontScale: 2 } });

    await pressButton('Add');

    expect(screen.getByRole('button', { name: 'Betón, Remaining 10 m³' })).toBeOnTheScreen();
  });

  test('closes its sheet on "Done" without a name', async () => {
    await openDraft({ form });
    await pressButton('Add');

    await pressButton('Done');

    expect(screen.queryByLabelText('Material name')).toBeNull();
  });

  test('asks before a closing sheet discards a typed name', async () => {
    await openDraft({ form });
    await pressButton('Add');
    await fillField('Material name', 'Cement');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openDraft({ form });

    await pressButton('Remove Betón');

    expect(screen.getByText('No materials')).toBeOnTheScreen();
  });
});
