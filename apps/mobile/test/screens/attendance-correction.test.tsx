import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getInstant } from '../support/test-attendance';
import { buildShift } from '../support/test-entities';
import { CLOSED_SHIFT, FORGOTTEN_SHIFT, JOZEF, openDayGrid, openYesterdayGrid } from './support/attendance-steps';
import { goBack, pickTime } from './support/system-steps';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function setCheckOut(time: string): Promise<void> {
  await pressButton(/^Check-out,/);
  await pickTime(getInstant(time));
}

describe('correction', () => {
  test("names the shift's project", async () => {
    await openYesterdayGrid([FORGOTTEN_SHIFT]);

    await pressButton(/^Ondrej/);

    expect(screen.getByText('Bytový dom Lipová')).toBeOnTheScreen();
  });

  test('shows the saved time only under the changed field', async () => {
    await openYesterdayGrid([CLOSED_SHIFT]);
    await pressButton(/^Jozef/);

    await setCheckOut('15:00');

    expect(screen.getByText(/^Previously/)).toHaveTextContent('Previously 16:30');
  });

  test('needs a reason', async () => {
    const { api } = await openYesterdayGrid([FORGOTTEN_SHIFT]);
    await pressButton(/^Ondrej/);
    await setCheckOut('16:30');

    await pressButton('Save correction');

    expect(screen.getByText('A correction cannot be saved without a reason.')).toBeOnTheScreen();
    expect(api.listInputs('correctShift')).toEqual([]);
  });

  test('makes a forgotten shift count', async () => {
    await openYesterdayGrid([FORGOTTEN_SHIFT]);
    await pressButton(/^Ondrej/);
    await setCheckOut('16:30');
    await pressControl('radio', 'Forgot to check out');

    await pressButton('Save correction');

    expect(screen.getByRole('button', { name: /^Ondrej Žiak, Corrected, .*Worked 9\sh/ })).toBeOnTheScreen();
  });

  test.each([
    { time: '06:00', message: 'The check-out cannot be before the check-in.' },
    { time: '09:30', message: 'The worker has another shift at that time.' },
    { time: '10:30', message: 'That time is in the future.' },
  ])('explains why $time is refused', async ({ time, message }) => {
    const morningShift = buildShift({ uid: JOZEF.uid, status: 'closed', outAt: getInstant('08:00') });
    await openDayGrid({ shift: [morningShift, buildShift({ uid: JOZEF.uid, inAt: getInstant('09:00') })] });
    await pressButton(/^Jozef.*8:00/);

    await setCheckOut(time);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('moves a check-out to the next day on request', async () => {
    await openYesterdayGrid([FORGOTTEN_SHIFT]);
    await pressButton(/^Ondrej/);
    await setCheckOut('00:30');

    await pressControl('checkbox', 'Check-out on the next day');

    expect(screen.getByLabelText('Worked: 17 h')).toBeOnTheScreen();
  });

  test('keeps a discarded shift on record with its reason', async () => {
    await openYesterdayGrid([CLOSED_SHIFT]);
    await pressButton(/^Jozef/);
    await pressButton('Discard shift');
    await fillField('Reason', 'Wrong person');
    await pressButton('Discard shift');

    await pressButton(/^Jozef Baláž, Discarded/);

    expect(screen.getByText('Discarded: Wrong person')).toBeOnTheScreen();
  });
});

describe('an unsaved correction', () => {
  async function changeCheckOut(): Promise<void> {
    await openYesterdayGrid([FORGOTTEN_SHIFT]);
    await pressButton(/^Ondrej/);
    await setCheckOut('16:30');
  }

  test('needs a confirmation before the month opens', async () => {
    await changeCheckOut();

    await pressButton('Whole month');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is hidden during the confirmation', async () => {
    await changeCheckOut();

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: /^Check-out,/ })).toBeNull();
  });

  test('returns with its input after "Keep editing"', async () => {
    await changeCheckOut();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Check-out, 16:30' })).toBeOnTheScreen();
  });

  test('needs a confirmation before the discard page closes', async () => {
    await changeCheckOut();
    await pressButton(/^Discard/);

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
