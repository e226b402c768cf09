import { expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { SPACING } from '../../src/ui/theme/metrics';
import { buildProject } from '../support/test-entities';
import { buildPhoto } from '../support/test-photos';
import { openTab, selectMenuItem } from './support/navigation-steps';
import { CLOSED_PROJECT, openProjectWithLog } from './support/project-steps';
import { renderApp } from './support/render-app';
import { pressButton, pressControl } from './support/user-steps';

test('closing marks the project as read-only', async () => {
  await openProjectWithLog(buildProject());

  await selectMenuItem('Close project');
  await pressButton('Close project');

  expect(screen.getByText('Project closed today, read-only')).toBeOnTheScreen();
});

test('a closed project has no editor', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await pressButton('More options');

  expect(screen.queryByText('Edit project')).toBeNull();
});

test('a closed project offers no material move', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await openTab('Materials');

  expect(screen.getByText(/No delivery or usage was recorded/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delivery' })).toBeNull();
});

test('reopening removes the read-only mark', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await selectMenuItem('Reopen project');

  expect(screen.queryByText(/read-only/)).toBeNull();
});

test('Home offers "New project" when every project is closed', async () => {
  await renderApp({ records: { project: [CLOSED_PROJECT] } });

  expect(screen.getByRole('heading', { name: 'No active project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test.each([
  { tabName: 'Log', rowText: 'Standalone photos' },
  { tabName: 'Photos', rowText: /^Today, Friday/ },
])('the $tabName tab of a closed project pads its last row', async ({ tabName, rowText }) => {
  const { syncRecords } = await openProjectWithLog(CLOSED_PROJECT);
  await syncRecords({ photo: [buildPhoto()] });

  await openTab(tabName);

  const lists = screen.container.queryAll((element) => element.type === 'RCTScrollView');
  const list = lists.find((element) => within(element).queryByText(rowText));
  expect(list?.props.contentContainerStyle).toEqual({ paddingBottom: SPACING.md });
});

test('an empty day of a closed project does not invite dictation', async () => {
  await openProjectWithLog(CLOSED_PROJECT);

  await pressControl('radio', /^Thursday/);

  expect(screen.getByText(/^The project is closed\. Find its earlier entries/)).toBeOnTheScreen();
});
