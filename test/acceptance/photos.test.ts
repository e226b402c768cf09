import { expect } from 'vitest';
import { pullEntities } from '../../apps/server/test/support/pull-records';
import { openProject, pressButton } from '../../dev/browser/phone-steps';
import { drawStroke } from '../../dev/browser/photo-steps';
import { test } from './support/acceptance-test';
import { getScreenText } from './support/get-screen-text';

test("check 7: a photo with an arrow appears on today's log day of the project", async ({ demo, ownerApi }) => {
  const seededIds = (await pullEntities(ownerApi, 'photo')).map(({ id }) => id);
  const fetchNewPhotos = async () =>
    (await pullEntities(ownerApi, 'photo')).filter(({ id }) => !seededIds.includes(id));
  const phone = await demo.openPhone('manager');
  await openProject(phone);

  await pressButton(phone, 'Fotiť');
  await drawStroke(phone, [0.75, 0.25], [0.25, 0.75]);
  await pressButton(phone, 'Uložiť do denníka');

  await expect
    .poll(() => getScreenText(phone))
    .toMatch(/Bytový dom Lipová.*piatok 8\. januára.*Samostatné fotky.*Fotka 12:5\d, s označením/);
  const expectedTip = [expect.closeTo(400, -1), expect.closeTo(1200, -1)];
  await expect.poll(fetchNewPhotos).toMatchObject([
    {
      day: '2027-01-08',
      annotatedUrl: expect.stringMatching(/annotated\.jpg$/),
      shapes: [{ type: 'arrow', points: [expect.anything(), expectedTip] }],
    },
  ]);
});
