import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { MEMBERSHIP, SESSION } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { fillField, pressButton, pressControl } from './support/user-steps';

async function submitInviteCode(inviteCode: string): Promise<void> {
  await pressControl('radio', /^Join a company/);
  await fillField('Invite code', inviteCode);
  await pressButton('Join a company');
}

describe('company setup', () => {
  const session = { ...SESSION, membership: null };

  test('creates a company and opens Home', async () => {
    await renderApp({ session, responses: { createCompany: MEMBERSHIP, getIdentity: SESSION } });
    await fillField('Company name', 'Stavby Kováč');

    await pressButton('Create a company');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('joins a company at a large font size', async () => {
    await renderApp({
      session,
      responses: { joinCompany: MEMBERSHIP, getIdentity: SESSION },
      window: { fontScale: 2 },
    });

    await submitInviteCode('K7MP4XR9');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('keeps the company name while its field is hidden at a large font size', async () => {
    await renderApp({ session, window: { fontScale: 2 } });
    await fillField('Company name', 'Stavby Kováč');

    await pressControl('radio', /^Join a company/);
    await pressControl('radio', /^Create a company/);

    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Stavby Kováč');
  });

  test('shows both options before the fields at a large font size', async () => {
    await renderApp({ session, window: { fontScale: 2 } });

    const [firstElement] = screen.getAllByLabelText(/^(Join a company,|Company name)/);

    expect(firstElement).toHaveAccessibleName(/^Join a company/);
  });

  test('opens Home when the account already joined on another phone', async () => {
    const responses = { joinCompany: new ApiError('already_member', 'has a membership'), getIdentity: SESSION };
    await renderApp({ session, responses });

    await submitInviteCode('k7mp-4xr9');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('clears the error of an unknown invite code when the code is changed', async () => {
    await renderApp({ session, responses: { joinCompany: new ApiError('invalid_invite_code', 'no match') } });
    await submitInviteCode('K7MP4XR9');

    await fillField('Invite code', 'K7MP4XR2');

    expect(screen.queryByText(/^We don't know that invite code/)).toBeNull();
  });

  test("clears the invite code's error when the other option is selected", async () => {
    await renderApp({ session });
    await submitInviteCode('K7MP');

    await pressControl('radio', /^Create a company/);
    await pressControl('radio', /^Join a company/);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP');
    expect(screen.queryByText(/^Enter exactly 8 characters/)).toBeNull();
  });

  test.each([
    { inviteCode: 'K7MP', expected: /^Enter exactly 8 characters/ },
    { inviteCode: 'K7MP4XR9', expected: /^We don't know that invite code/ },
  ])('explains why the invite code $inviteCode is refused', async ({ inviteCode, expected }) => {
    await renderApp({ session, responses: { joinCompany: new ApiError('invalid_invite_code', 'no match') } });

    await submitInviteCode(inviteCode);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
