import { expect } from 'vitest';
import { TEST_PASSWORD } from '../support/create-test-account';
import { test } from '../support/server-test';
import type { TestServer } from '../support/start-test-server';

async function submitForm(server: TestServer, fields: Record<string, string>): Promise<string> {
  const body = new URLSearchParams({ confirmation: 'on', password: TEST_PASSWORD, ...fields });
  return (await fetch(`${server.url}/account-deletion?language=en`, { method: 'POST', body })).text();
}

test.for([
  { query: '', expected: 'Vaše meno zostane v\u00a0záznamoch zamestnávateľa' },
  { query: '?language=de', expected: 'Vaše meno zostane v\u00a0záznamoch zamestnávateľa' },
  { query: '?language=en', expected: 'Your name stays on your employer&#39;s records' },
])('says for "$query" that the name stays', async ({ query, expected }, { server }) => {
  const response = await fetch(`${server.url}/account-deletion${query}`);

  expect(await response.text()).toContain(expected);
});

test('deletes the account of an address in any case', async ({ server, worker }) => {
  const html = await submitForm(server, { email: ` ${worker.session.account.email.toUpperCase()} ` });

  expect(html).toContain('Your account is deleted');
  expect(await worker.getIdentity({})).toMatchObject({ status: 401 });
});

test.for<{ name: string; fields: Record<string, string>; expected: string }>([
  { name: 'a wrong password', fields: { password: 'wrong' }, expected: 'The e-mail or password is wrong.' },
  { name: 'an unconfirmed deletion', fields: { confirmation: '' }, expected: 'confirm the deletion' },
  { name: 'the last owner', fields: {}, expected: 'First hand it over or close it' },
])('explains why it refuses $name', async ({ fields, expected }, { server, owner }) => {
  expect(await submitForm(server, { email: owner.session.account.email, ...fields })).toContain(expected);
});

test('escapes the typed address', async ({ server }) => {
  expect(await submitForm(server, { email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('serves each font that its stylesheet names', async ({ server }) => {
  const page = await fetch(`${server.url}/account-deletion`);
  const fontUrls = Array.from(
    (await page.text()).matchAll(/url\((.+?)\)/g),
    ([, path = '']) => new URL(path, page.url),
  );

  const responses = await Promise.all(fontUrls.map((url) => fetch(url, { method: 'HEAD' })));

  expect(page.headers.get('content-security-policy')).toContain("font-src 'self'");
  expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual(['font/ttf', 'font/ttf']);
});
