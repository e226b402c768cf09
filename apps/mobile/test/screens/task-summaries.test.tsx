import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildProject, TODAY } from '../support/test-entities';
import { buildDoneTask, buildTask } from '../support/test-tasks';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { COLLEAGUE, openTasks } from './support/task-steps';
import { pressButton, pressControl } from './support/user-steps';

describe('tasks outside the project', () => {
  test("Home lists only the member's tasks for today", async () => {
    const task = [
      buildTask({ dueDate: TODAY }),
      buildDoneTask('2027-01-08T06:40:00.000Z'),
      buildDoneTask('2027-01-07T06:40:00.000Z'),
      buildTask({ dueDate: '2027-01-11' }),
      buildTask({ assigneeUid: COLLEAGUE.uid }),
    ];

    await renderApp({ role: 'worker', records: { task } });

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('Home omits the tasks of a closed project', async () => {
    await renderApp({ records: { task: [buildTask()], project: [buildProject({ status: 'closed' })] } });

    expect(screen.queryByText('Zakryť betón')).toBeNull();
  });

  test('Home expands a long list on request', async () => {
    await renderApp({ role: 'worker', records: { task: Array.from({ length: 7 }, () => buildTask()) } });

    await pressButton('Show all (7)');

    expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  });

  test('the Sync screen names the task of an unsent status change', async () => {
    await openTasks([buildTask({ title: 'Zamiesť dvor' })], { settings: { isAirplaneMode: true } });
    await pressControl('checkbox', 'Zamiesť dvor');

    await pressButton(/^No signal/);

    expect(screen.getByText('“Zamiesť dvor”')).toBeOnTheScreen();
  });

  test('the project list counts the unfinished tasks', async () => {
    const task = [buildTask(), buildTask({ status: 'in_progress' }), buildDoneTask('2027-01-07T06:40:00.000Z')];
    await renderApp({ records: { task } });

    await openTab('Projects');

    expect(screen.getByText('2 tasks')).toBeOnTheScreen();
  });
});

describe('a task ticked on Home', () => {
  async function finishFirstTask(): Promise<void> {
    const task = [buildTask({ title: 'Zamiesť dvor', dueDate: '2027-01-07' }), buildTask({ dueDate: TODAY })];
    await renderApp({ role: 'worker', records: { task } });
    await pressControl('checkbox', 'Zamiesť dvor');
  }

  test('keeps its position while Home is open', async () => {
    await finishFirstTask();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Zamiesť dvor');
  });

  test('is last after a return to Home', async () => {
    await finishFirstTask();
    await openTab('Projects');

    await openTab('Home');

    expect(screen.getAllByRole('checkbox').at(-1)).toHaveAccessibleName('Zamiesť dvor');
  });
});
