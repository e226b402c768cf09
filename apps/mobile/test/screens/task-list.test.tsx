import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildProject, TODAY } from '../support/test-entities';
import { buildDoneTask, buildTask } from '../support/test-tasks';
import { openProject } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { COLLEAGUE, openTasks } from './support/task-steps';
import { pressButton, pressControl } from './support/user-steps';

describe('the task list', () => {
  test('invites a manager to create the first task', async () => {
    await openTasks([]);

    expect(screen.getByText('Write what needs doing, and choose who does it.')).toBeOnTheScreen();
  });

  test('is the first tab of a worker, without "New task"', async () => {
    await renderApp({ role: 'worker' });

    await openProject();

    expect(screen.getByText('No open tasks')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();
  });

  test('counts the open and started tasks', async () => {
    await openTasks([buildTask(), buildTask(), buildDoneTask('2027-01-08T06:40:00.000Z')]);

    expect(screen.getAllByRole('radio', { name: /^(Open · 2|In progress · 0|Done)$/ })).toHaveLength(3);
  });

  test('lists overdue tasks first', async () => {
    await openTasks([
      buildTask(),
      buildTask({ dueDate: TODAY }),
      buildTask({ title: 'Zábradlie', dueDate: '2027-01-07' }),
    ]);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Zábradlie');
    expect(screen.getByText('Was due yesterday')).toBeOnTheScreen();
  });

  test('shows who finished a task and when', async () => {
    await openTasks([buildDoneTask('2027-01-08T06:40:00.000Z', { doneBy: COLLEAGUE.uid })]);

    await pressControl('radio', /^Done/);

    expect(screen.getByText('Jozef Baláž · done at 7:40')).toBeOnTheScreen();
  });

  test('lets a worker start their task with one tap', async () => {
    const { api } = await openTasks([buildTask()], { role: 'worker' });

    await pressButton('Start');

    expect(api.listInputs('changeTaskStatus')).toMatchObject([{ status: 'in_progress' }]);
  });

  test('restores a finished task on undo', async () => {
    await openTasks([buildTask({ dueDate: TODAY }), buildTask({ title: 'Iná' })], { role: 'worker' });
    await pressControl('checkbox', 'Zakryť betón');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Zakryť betón' })).not.toBeChecked();
  });

  test("disables a colleague's checkbox for a worker", async () => {
    await openTasks([buildTask({ assigneeUid: COLLEAGUE.uid })], { role: 'worker' });

    expect(screen.getByRole('checkbox')).toBeDisabled();
  });

  test('is read-only in a closed project', async () => {
    const { syncRecords } = await openTasks([buildTask()]);

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();
  });
});
