import { describe, expect, test } from '@jest/globals';
import type { MaterialMove } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildLogEntry, buildMaterialMove } from '../support/test-entities';
import type { TestRecords } from '../support/test-records';
import { openProject, openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function openMaterials(moves: MaterialMove[], records: TestRecords = {}) {
  await renderApp({ records: { ...records, materialMove: moves } });
  await openProject();
  await openTab('Materials');
}

async function recordConcreteUsage(qtyText: string) {
  await pressButton('Usage');
  await pressControl('radio', 'Betón · m³');
  await fillField('Quantity', qtyText);
  await pressButton('Record usage');
}

describe('the stock', () => {
  test('explains its empty state', async () => {
    await openMaterials([]);

    expect(screen.getByText('No materials yet')).toBeOnTheScreen();
  });

  test('marks only the item that has an unsent move', async () => {
    const materialMove = [buildMaterialMove(), buildMaterialMove({ name: 'Poter' })];
    await renderApp({ records: { materialMove }, settings: { isAirplaneMode: true } });
    await openProject();
    await openTab('Materials');

    await recordConcreteUsage('3');

    expect(screen.getByLabelText(/^Betón, Remaining/)).toHaveTextContent(/Waiting to send/);
    expect(screen.getByLabelText(/^Poter, Remaining/)).not.toHaveTextContent(/Waiting to send/);
  });

  test('lists a negative remainder first', async () => {
    await openMaterials([buildMaterialMove(), buildMaterialMove({ name: 'Poter', direction: 'used' })]);

    expect(screen.getAllByLabelText(/, Remaining/)[0]).toHaveAccessibleName('Poter, Remaining −10 m³');
  });

  test("opens from Home's warning about a negative remainder", async () => {
    await renderApp({ records: { materialMove: [buildMaterialMove({ direction: 'used' })] } });

    await pressButton('Negative material stock, Betón · Bytový dom Lipová');

    expect(screen.getByText(/More was used than delivered/)).toBeOnTheScreen();
  });
});

describe('a manual move', () => {
  test('leaves 7.5 of 10 m³ when a usage of "2,5" is saved again unchanged', async () => {
    await openMaterials([buildMaterialMove()]);
    await recordConcreteUsage('2,5');
    await pressButton(/^Betón, /);

    await pressButton(/−2.5/);
    await pressButton('Save changes');

    expect(screen.getByLabelText('Remaining: 7.5 m³')).toBeOnTheScreen();
  });

  test('records the delivery of a new material', async () => {
    await openMaterials([]);
    await pressButton('Delivery');

    await fillField('Material name', 'Výstuž');
    await fillField('Quantity', '1 250,5');
    await pressButton(/^Unit, /);
    await pressControl('radio', 'kg');
    await pressButton('Record delivery');

    expect(screen.getByLabelText('Výstuž, Remaining 1,250.5 kg')).toBeOnTheScreen();
  });

  test.each([
    { qtyText: '0', error: /Enter a number above zero/ },
    { qtyText: '1,250', error: /The comma could separate/ },
  ])('explains why "$qtyText" is refused', async ({ qtyText, error }) => {
    await openMaterials([buildMaterialMove()]);

    await recordConcreteUsage(qtyText);

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  test('previews a correction in place of the stored quantity', async () => {
    await openMaterials([buildMaterialMove()]);
    await pressButton(/^Betón, /);
    await pressButton(/\+10/);

    await fillField('Quantity', '8');

    expect(screen.getByText('Stock will be 8 m³')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openMaterials([buildMaterialMove()]);
    await pressButton(/^Betón, /);
    await pressButton(/\+10/);

    await pressButton('Delete delivery');
    await pressButton('Delete delivery');

    expect(screen.getByText('No deliveries or usage')).toBeOnTheScreen();
  });
});

test('a move from the log opens its entry', async () => {
  const entry = buildLogEntry({ day: '2027-01-05' });
  await openMaterials([buildMaterialMove({ source: 'log', logEntryId: entry.id, day: entry.day })], {
    logEntry: [entry],
  });
  await pressButton(/^Betón, /);

  await pressButton(/Log · /);

  expect(screen.getByText('Prebehla betonáž.')).toBeOnTheScreen();
});
