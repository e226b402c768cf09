import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SPACING } from '../../src/ui/theme/metrics';
import { buildPhoto } from '../support/test-photos';
import { buildTask } from '../support/test-tasks';
import { COLLEAGUE, openTasks } from './support/task-steps';
import { pressButton } from './support/user-steps';

describe('the task detail', () => {
  test('shows the completion after "Finish"', async () => {
    await openTasks([buildTask()], { role: 'worker' });
    await pressButton(/^Zakryť betón/);

    await pressButton('Finish');

    expect(screen.getByText('Finished today at 10:00')).toBeOnTheScreen();
  });

  test('shows a portrait photo uncropped', async () => {
    const photo = buildPhoto({ kind: 'task', widthPx: 1000, heightPx: 2000 });
    await openTasks([buildTask({ photoId: photo.id })], { records: { photo: [photo] } });

    await pressButton(/^Zakryť betón/);

    const width = Dimensions.get('window').width - 2 * SPACING.gutter;
    expect(screen.getByRole('button', { name: /^Photo 10:00/ })).toHaveStyle({ width, height: 2 * width });
  });

  test("tells a worker who can change a colleague's task", async () => {
    await openTasks([buildTask({ title: 'Zamiesť dvor', assigneeUid: COLLEAGUE.uid })], { role: 'worker' });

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
