import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { buildTask } from '../support/test-tasks';
import type { RenderOptions } from './support/render-app';
import { goBack, pickDay } from './support/system-steps';
import { COLLEAGUE, openTasks } from './support/task-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function openNewTask(options?: RenderOptions) {
  const app = await openTasks([], options);
  await pressButton('New task');
  return app;
}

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
      { title: 'Opraviť preklad', description: null, assigneeUid: COLLEAGUE.uid, dueDate: '2027-01-11' },
    ]);
  });

  test('says that an open task was rejected, not deleted', async () => {
    const responses = { createTask: new ApiError('forbidden', 'injected') };
    const { updateSettings } = await openNewTask({ responses, settings: { isAirplaneMode: true } });
    await fillField('What needs doing', 'Opraviť preklad');
    await pressButton('Save task');
    await pressButton(/^Opraviť preklad/);

    await updateSettings({ isAirplaneMode: false });

    expect(screen.getByText('The task was not saved')).toBeOnTheScreen();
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
