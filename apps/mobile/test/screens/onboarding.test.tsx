import { describe, expect, jest, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import type { FakeResponses } from '../support/fake-api';
import { MEMBERSHIP, SESSION } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { advanceTime, fillField, pressButton, pressControl } from './support/user-steps';

async function submitCredentials(): Promise<void> {
  await fillField('E-mail', 'peter@example.com');
  await fillField('Password', 'correct-password');
  await pressButton('Sign in');
}

describe('sign-in', () => {
  test('opens Home', async () => {
    await renderApp({ session: null, responses: { createSession: SESSION } });

    await submitCredentials();

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });

  test('passes the typed e-mail address to the registration', async () => {
    await renderApp({ session: null });
    await fillField('E-mail', 'peter@example.com');

    await pressButton('Create account');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('peter@example.com');
  });

  test('names each invalid field', async () => {
    await renderApp({ session: null });
    await fillField('E-mail', 'peter');

    await pressButton('Sign in');

    expect(screen.getByText('Enter an e-mail address such as name@company.com.')).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('is busy while the request is in flight', async () => {
    await renderApp({ session: null });

    await submitCredentials();

    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });

  test('keeps the form after wrong credentials', async () => {
    await renderApp({ session: null, responses: { createSession: new ApiError('invalid_credentials', 'no match') } });

    await submitCredentials();

    expect(screen.getByText('Wrong e-mail or password. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('peter@example.com');
  });

  test('says offline that it needs a connection', async () => {
    await renderApp({ session: null, settings: { isAirplaneMode: true } });

    await submitCredentials();

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('returns with the e-mail filled in after a 401', async () => {
    await renderApp({ responses: { listScopes: new ApiError('unauthenticated', 'token is revoked') } });

    expect(screen.getByText('Sign in again. Anything unsent is still on this phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('peter@example.com');
  });
});

describe('registration', () => {
  async function submitRegistration(responses: FakeResponses = {}, password = 'correct-password') {
    const app = await renderApp({ session: null, responses: { sendVerificationCode: {}, ...responses } });
    await pressButton('Create account');
    await fillField('Full name', 'Peter Hudák');
    await fillField('E-mail', 'peter@example.com');
    await fillField('Password', password);
    await pressButton('Send code');
    return app;
  }

  test('refuses a short password', async () => {
    await submitRegistration({}, 'short');

    expect(screen.getByText('Enter at least 8 characters.')).toBeOnTheScreen();
  });

  test('says when the e-mail cannot be sent', async () => {
    await submitRegistration({ sendVerificationCode: new ApiError('mail_unavailable', 'SMTP failed') });

    expect(screen.getByText(/^The e-mail could not be sent/)).toBeOnTheScreen();
  });

  test('continues to the company setup after a pasted code', async () => {
    await submitRegistration({ registerAccount: { ...SESSION, membership: null } });

    await fillField('Verification code', '123 456');

    expect(screen.getByText('How do you want to start?')).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    await submitRegistration({ registerAccount: new ApiError('invalid_code', 'no match') });

    await fillField('Verification code', '123456');

    expect(screen.getByText('The code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('resends the code after 60 s', async () => {
    const { api } = await submitRegistration();
    await advanceTime(60_000);

    await pressButton('Send again');

    expect(api.listInputs('sendVerificationCode')).toHaveLength(2);
  });

  test('counts the time in the mail app, when no timer runs, towards the resend delay', async () => {
    await submitRegistration();

    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
  });

  test('goes back from the code to the filled form', async () => {
    await submitRegistration();

    await pressButton('Back');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Peter Hudák');
  });
});

test('a password reset reuses the typed e-mail and signs in', async () => {
  const { api } = await renderApp({ session: null, responses: { sendVerificationCode: {}, resetPassword: SESSION } });
  await fillField('E-mail', ' Peter@Example.com');
  await pressButton('Forgot your password?');

  await fillField('New password', 'new-password');
  await pressButton('Send code');
  await fillField('Verification code', '123456');

  expect(api.listInputs('resetPassword')).toMatchObject([{ email: 'peter@example.com', code: '123456' }]);
  expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
});

describe('company setup', () => {
  const session = { ...SESSION, membership: null };

  async function submitInviteCode(inviteCode: string): Promise<void> {
    await pressControl('radio', /^Join a company/);
    await fillField('Invite code', inviteCode);
    await pressButton('Join a company');
  }

  test('creates a company and opens Home', async () => {
    await renderApp({ session, responses: { createCompany: MEMBERSHIP, getIdentity: SESSION } });
    await fillField('Company name', 'Stavby Kováč');

    await pressButton('Create a company');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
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

  test.each([
    { inviteCode: 'K7MP', expected: /^Enter exactly 8 characters/ },
    { inviteCode: 'K7MP4XR9', expected: /^We don't know that invite code/ },
  ])('explains why the invite code $inviteCode is refused', async ({ inviteCode, expected }) => {
    await renderApp({ session, responses: { joinCompany: new ApiError('invalid_invite_code', 'no match') } });

    await submitInviteCode(inviteCode);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
