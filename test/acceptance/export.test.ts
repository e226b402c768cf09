import { extractImages, extractText } from 'unpdf';
import { expect } from 'vitest';
import { getControl, openProject, pressButton } from '../../dev/browser/phone-steps';
import { test } from './support/acceptance-test';

test('check 11: the PDF of one week has the logo header and one section per day', async ({ demo }) => {
  const phone = await demo.openPhone('manager');
  await openProject(phone);
  await pressButton(phone, 'Ďalšie možnosti');
  await pressButton(phone, 'Export výkazu');
  await getControl(phone, 'Tento týždeň', 'radio').click();

  await pressButton(phone, 'Vytvoriť a zdieľať');

  await expect.poll(() => phone.listSharedFiles()).toMatchObject([{ mimeType: 'application/pdf' }]);
  const [file] = await phone.listSharedFiles();
  const { text } = await extractText(new Uint8Array(file?.bytes ?? []), { mergePages: true });
  expect(text.match(/(Pondelok|Utorok|Streda|Štvrtok|Piatok) \d+\. januára 2027(?! · pokračovanie)/g)).toEqual([
    'Pondelok 4. januára 2027',
    'Utorok 5. januára 2027',
    'Štvrtok 7. januára 2027',
    'Piatok 8. januára 2027',
  ]);
  expect(text).toMatch(/Stavby Kováč s\.r\.o\..*Titulný list.*Podpísané a uzamknuté.*betonáž\spovoľujem/s);
  expect(await extractImages(new Uint8Array(file?.bytes ?? []), 1)).toHaveLength(1);
});
