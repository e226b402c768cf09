import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildDraft } from '../support/test-drafts';
import { buildLogEntry } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { openProject } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton, pressControl } from './support/user-steps';

describe('the log', () => {
  test("counts an entry's photo apart from the other photos of the day", async () => {
    const entry = buildLogEntry();
    await renderApp({ records: { logEntry: [entry], photo: [buildPhoto({ logEntryId: entry.id }), buildPhoto()] } });

    await openProject();

    expect(screen.getAllByRole('button', { name: 'Photo 10:00' })).toHaveLength(2);
    expect(screen.getByText('Standalone photos').parent).toHaveTextContent(/1 photo$/);
  });

  test('links the photos selected in a draft', async () => {
    await renderApp({ drafts: [buildDraft()], records: { photo: [buildPhoto()] } });
    await pressButton(/Bytový dom Lipová · today 10:00/);

    await pressControl('checkbox', 'Photo 10:00');
    await pressButton('Confirm entry');
    await openProject();

    expect(screen.getByRole('button', { name: 'Photo 10:00' })).toBeOnTheScreen();
    expect(screen.queryByText('Standalone photos')).toBeNull();
  });
});
