import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { COMPANY_ID } from '../support/test-entities';
import { buildTool } from '../support/test-tools';
import { selectMenuItem } from './support/navigation-steps';
import { openTool, openToolList } from './support/tool-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

describe('the tool editor', () => {
  test('adds a rented tool', async () => {
    const { api } = await openToolList([]);
    await pressButton('Add the first tool');

    await fillField('Tool name', ' Píla ');
    await pressControl('radio', 'Rented');
    await pressButton('Save tool');

    expect(api.listInputs('createTool')).toMatchObject([{ name: 'Píla', serial: null, rentalEnd: '2027-01-15' }]);
  });

  test('says that a rejected tool was not saved', async () => {
    const responses = { createTool: new ApiError('forbidden', 'injected') };
    const { updateSettings } = await openToolList([], { responses, settings: { isAirplaneMode: true } });
    await pressButton('Add the first tool');
    await fillField('Tool name', 'Píla');
    await pressButton('Save tool');

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByText('The tool was not saved')).toBeOnTheScreen();
  });

  test('replaces a pasted line break in the name with a space', async () => {
    await openTool(buildTool());
    await selectMenuItem('Edit tool');

    await fillField('Tool name', 'Aku\r\nvŕtačka');

    expect(screen.getByLabelText('Tool name').props.value).toBe('Aku vŕtačka');
  });

  test('sends only the changed field', async () => {
    const tool = buildTool();
    const { api } = await openTool(tool);
    await selectMenuItem('Edit tool');

    await fillField('Serial number', 'A-1');
    await pressButton('Save tool');

    expect(api.listInputs('updateTool')).toEqual([{ companyId: COMPANY_ID, id: tool.id, serial: 'A-1' }]);
  });
});
