import { describe, expect, test } from '@jest/globals';
import { ApiError } from '@logbook/domain';
import { screen } from '@testing-library/react-native';
import { SESSION } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { fillField, pressButton } from './support/user-steps';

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

  test('plays the error haptic when it is refused', async () => {
    const responses = { createSession: new ApiError('invalid_credentials', 'no match') };
    const { platform } = await renderApp({ session: null, responses });

    await submitCredentials();

    expect(platform.haptics.playedKinds).toEqual(['error']);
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

describe('a password reset', () => {
  async function requestResetCode() {
    const app = await renderApp({ session: null, responses: { sendVerificationCode: {}, resetPassword: SESSION } });
    await fillField('E-mail', ' Peter@Example.com');
    await pressButton('Forgot your password?');
    await fillField('New password', 'new-password');
    await pressButton('Send code');
    return app;
  }

  test('reuses the typed e-mail address', async () => {
    const { api } = await requestResetCode();

    await fillField('Verification code', '123456');

    expect(api.listInputs('resetPassword')).toMatchObject([{ email: 'peter@example.com', code: '123456' }]);
  });

  test('signs in', async () => {
    await requestResetCode();

    await fillField('Verification code', '123456');

    expect(screen.getByText('Hello, Peter')).toBeOnTheScreen();
  });
});
