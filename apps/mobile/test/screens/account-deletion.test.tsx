import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { queueCheckIn } from '../support/queue-check-in';
import { buildDraft } from '../support/test-drafts';
import { SESSION } from '../support/test-entities';
import { openProfileItem } from './support/profile-steps';
import { renderApp } from './support/render-app';
import { fillField, pressButton } from './support/user-steps';

describe('account deletion', () => {
  test('says first that the name stays', async () => {
    await openProfileItem('Delete account');

    expect(screen.getByText('What stays')).toBeOnTheScreen();
  });

  test('warns about unsent work', async () => {
    await openProfileItem('Delete account', { queueActions: queueCheckIn, drafts: [buildDraft()] });

    expect(screen.getByText('You will lose 2 unsent items.')).toBeOnTheScreen();
  });

  test('says offline that it needs a connection', async () => {
    await openProfileItem('Delete account', { settings: { isAirplaneMode: true } });

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('sends the last owner to hand over or close the company', async () => {
    await openProfileItem('Delete account', { role: 'owner' });

    expect(screen.getByText(/^You are the company's only owner/)).toBeOnTheScreen();
  });

  test('signs out an account without a company', async () => {
    await renderApp({ session: { ...SESSION, membership: null }, responses: { deleteAccount: {} } });
    await pressButton('Delete account');
    await fillField('Confirm with your password', 'old-password');

    await pressButton('Delete permanently');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
