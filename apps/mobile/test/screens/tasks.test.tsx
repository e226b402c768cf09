import { describe, expect, test } from '@jest/globals';
import type { Task } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildMember, buildProject, MEMBERSHIP, TODAY } from '../support/test-entities';
import { buildDoneTask, buildTask } from '../support/test-tasks';
import { openProject, openTab } from './support/navigation-steps';
import { renderApp, type RenderOptions } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

const JOZEF = buildMember();
const CREW_RECORDS = { member: [JOZEF], project: [buildProject({ memberUids: [MEMBERSHIP.uid, JOZEF.uid] })] };

async function openTasks(task: Task[], options: RenderOptions = {}) {
  const app = await renderApp({ ...options, records: { ...CREW_RECORDS, task, ...options.records } });
  await openProject();
  await openTab('Tasks');
  return app;
}

async function openNewTask(options?: RenderOptions) {
  const app = await openTasks([], options);
  await pressButton('New task');
  return app;
}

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

  test('counts the tasks of each filter', async () => {
    await openTasks([buildTask(), buildTask(), buildDoneTask('2027-01-08T06:40:00.000Z')]);

    expect(screen.getAllByRole('radio', { name: /^(Open · 2|In progress · 0|Done · 1)$/ })).toHaveLength(3);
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
    await openTasks([buildDoneTask('2027-01-08T06:40:00.000Z', { doneBy: JOZEF.uid })]);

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
    await openTasks([buildTask({ assigneeUid: JOZEF.uid })], { role: 'worker' });

    expect(screen.getByRole('checkbox')).toBeDisabled();
  });

  test('is read-only in a closed project', async () => {
    const { syncRecords } = await openTasks([buildTask()]);

    await syncRecords({ project: [buildProject({ status: 'closed' })] });

    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();
  });
});

describe('the task editor', () => {
  test('requires a title', async () => {
    await openNewTask();

    await pressButton('Save task');

    expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('creates an assigned task with a due date', async () => {
    const { api } = await openNewTask();

    await fillField('What needs doing', ' Opraviť preklad ');
    await pressControl('radio', 'Jozef Baláž');
    await pressControl('radio', 'Monday');
    await pressButton('Assign task');

    expect(api.listInputs('createTask')).toMatchObject([
      { title: 'Opraviť preklad', description: null, assigneeUid: JOZEF.uid, dueDate: '2027-01-11' },
    ]);
  });

  test('plays a haptic when an assignee is selected', async () => {
    const { platform } = await openNewTask();

    await pressControl('radio', 'Jozef Baláž');

    expect(platform.haptics.playedKinds).toEqual(['selection']);
  });

  test('shows a task with a photo as pending while offline', async () => {
    await openNewTask({ settings: { isAirplaneMode: true } });
    await fillField('What needs doing', 'Preklad');
    await pressButton('Take photo');
    await pressButton('Save task');

    await pressButton(/^Preklad, Waiting to/);

    expect(screen.getByRole('button', { name: /^Photo 10:00/ })).toBeOnTheScreen();
  });

  test("assigns a sole trader's task to them", async () => {
    await openNewTask({ records: { member: [] } });

    expect(screen.getByRole('radio', { name: 'Peter Hudák' })).toBeChecked();
  });

  test('asks before discarding a typed title', async () => {
    await openNewTask();
    await fillField('What needs doing', 'Preklad');

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('sends only the edited field, although a colleague changed another meanwhile', async () => {
    const task = buildTask();
    const { api, syncRecords } = await openTasks([task]);
    await pressButton(/^Zakryť betón/);
    await pressButton('More options');
    await pressButton('Edit task');
    await syncRecords({ task: [{ ...task, title: 'Zakryť veniec' }] });

    await pressControl('radio', 'Other');
    await pickDay('2027-02-01');
    await pressButton('Save task');

    expect(api.listInputs('updateTask')).toEqual([{ projectId: task.projectId, id: task.id, dueDate: '2027-02-01' }]);
  });
});

describe('the task detail', () => {
  test('shows the completion after "Finish"', async () => {
    await openTasks([buildTask()], { role: 'worker' });
    await pressButton(/^Zakryť betón/);

    await pressButton('Finish');

    expect(screen.getByText('Finished today at 10:00')).toBeOnTheScreen();
  });

  test("tells a worker who can change a colleague's task", async () => {
    await openTasks([buildTask({ title: 'Zamiesť dvor', assigneeUid: JOZEF.uid })], { role: 'worker' });

    await pressButton(/^Zamiesť dvor/);

    expect(screen.getByText('Only the assignee or a manager can change the status.')).toBeOnTheScreen();
  });

  test('deletes the task after a confirmation', async () => {
    await openTasks([buildTask()]);
    await pressButton(/^Zakryť betón/);
    await pressButton('More options');
    await pressButton('Delete task');

    await pressButton('Delete task');

    expect(screen.getByText('No open tasks')).toBeOnTheScreen();
  });

  test('says when someone else deleted the task', async () => {
    const { syncRecords } = await openTasks([buildTask()]);
    await pressButton(/^Zakryť betón/);

    await syncRecords({ task: [] });

    expect(screen.getByText('This task no longer exists')).toBeOnTheScreen();
  });
});

describe('tasks outside the project', () => {
  test("Home lists only the member's tasks for today", async () => {
    const task = [
      buildTask({ dueDate: TODAY }),
      buildDoneTask('2027-01-08T06:40:00.000Z'),
      buildDoneTask('2027-01-07T06:40:00.000Z'),
      buildTask({ dueDate: '2027-01-11' }),
      buildTask({ assigneeUid: JOZEF.uid }),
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

    expect(screen.getByText('Zamiesť dvor')).toBeOnTheScreen();
  });

  test('the project list counts the unfinished tasks', async () => {
    const task = [buildTask(), buildTask({ status: 'in_progress' }), buildDoneTask('2027-01-07T06:40:00.000Z')];
    await renderApp({ records: { task } });

    await openTab('Projects');

    expect(screen.getByText('2 tasks')).toBeOnTheScreen();
  });
});
