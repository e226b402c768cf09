import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildCompany, buildLogEntry, buildMember } from '../support/test-entities';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

describe("the owner's first steps", () => {
  const company = [buildCompany({ inviteCode: 'K7MP4XR9' })];

  test('start with only the company done', async () => {
    await renderApp({ role: 'owner', records: { company, project: [] } });

    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  test('number the remaining ones from 1 in a short window', async () => {
    await renderApp({ role: 'owner', records: { company, project: [] }, window: { height: 640 } });

    expect(screen.getByRole('button', { name: /^Create a project/ })).toHaveTextContent(/^1/);
    expect(screen.getByText('3 left')).toBeOnTheScreen();
  });

  test('word a completed step as done', async () => {
    await renderApp({ role: 'owner', records: { company } });

    expect(screen.getByText('Project created')).toBeOnTheScreen();
  });

  test('share the invite code', async () => {
    const { platform } = await renderApp({ role: 'owner', records: { company } });

    await pressButton(/^Invite your crew/);
    await pressButton('Send invitation');

    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7MP\u00a04XR9')]);
  });

  test.each([
    { button: 'Send invitation', expected: '2 of 4 done' },
    { button: 'I work without a crew', expected: '3 of 4 done' },
  ])('show $expected after $button', async ({ button, expected }) => {
    await renderApp({ role: 'owner', records: { company } });
    await pressButton(/^Invite your crew/);

    await pressButton(button);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('tell a sole trader where to invite people later', async () => {
    await renderApp({ role: 'owner', records: { company } });
    await pressButton(/^Invite your crew/);

    await pressButton('I work without a crew');

    expect(screen.getByText('Invite people in company settings')).toBeOnTheScreen();
  });

  test('disappear when all are done', async () => {
    await renderApp({ role: 'owner', records: { company, member: [buildMember()], logEntry: [buildLogEntry()] } });

    expect(screen.getByText('Who is at work')).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });
});
