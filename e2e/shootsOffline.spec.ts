import { createLocation, deleteShoot, listShoots } from '../src/api/generated';
import {
  getButton,
  getField,
  getVisibleText,
  openEditor,
  openMyShoots,
  renameShoot,
  seedShoot,
  SMITH_ROCK,
} from './support/shoots';
import { createAccount, expect, openTab, restartApp, setControl, test } from './support';

test('edits made offline survive a restart and sync on reconnection', async ({ page }) => {
  const account = await createAccount();
  const listServerTitles = async () =>
    (await listShoots(account.requestOptions)).map(shoot => shoot.title).sort();
  await createLocation(SMITH_ROCK, account.requestOptions);
  await seedShoot(account);
  await seedShoot(account, { title: 'Lookbook' });
  const forecastResponse = page.waitForResponse(/\/forecast\?/);
  await openMyShoots(page, account);
  await (await forecastResponse).finished();
  await expect(getButton(page, /Lookbook/)).toBeVisible();
  await setControl(page, 'Network', 'offline');

  await renameShoot(page, /Engagement session/, 'Proposal');
  await openEditor(page, /Lookbook/);
  await getButton(page, 'Delete shoot').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'New shoot').click();
  await getField(page, 'Title').fill('Trail run');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Hour by hour' })).toBeVisible();

  await restartApp(page);
  await openTab(page, 'My Shoots');
  await expect(getButton(page, /Waiting to sync/)).toHaveText([/Trail run/, /Proposal/]);
  await expect(getButton(page, /Lookbook/)).toHaveCount(0);
  expect(await listServerTitles()).toEqual(['Engagement session', 'Lookbook']);

  await setControl(page, 'Network', 'online');
  await expect(getButton(page, /Waiting to sync/)).toHaveCount(0);
  expect(await listServerTitles()).toEqual(['Proposal', 'Trail run']);
});

test('a shoot refused after reconnection stays with its reason until there is room', async ({
  page,
}) => {
  const account = await createAccount();
  await createLocation(SMITH_ROCK, account.requestOptions);
  await openMyShoots(page, account);
  await getButton(page, 'Plan a shoot').click();
  await setControl(page, 'Network', 'offline');
  const [otherShoot] = await Promise.all(Array.from({ length: 10 }, () => seedShoot(account)));
  await getField(page, 'Title').fill('Trail run');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await setControl(page, 'Network', 'online');
  await expect(page.getByRole('alert')).toContainText(/Not saved: Trail run.*10/);

  await deleteShoot(otherShoot!.id, account.requestOptions);
  await getButton(page, 'Fix it').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listShoots(account.requestOptions))
    .toContainEqual(expect.objectContaining({ title: 'Trail run' }));
  await expect(getVisibleText(page, 'Not saved')).toHaveCount(0);
});
