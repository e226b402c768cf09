import { describe, expect, jest, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import type { FakeResponses } from '../support/fake-api';
import { SESSION } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { advanceTime, fillField, pressButton } from './support/user-steps';

async function submitRegistration(responses: FakeResponses = {}, password = 'correct-password') {
  const app = await renderApp({ session: null, responses: { sendVerificationCode: {}, ...responses } });
  await pressButton('Create account');
  await fillField('Full name', 'Peter Hudák');
  await fillField('E-mail', 'peter@example.com');
  await fillField('Password', password);
  await pressButton('Send code');
  return app;
}

describe('registration', () => {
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
