import { createCategory, listCategories } from '../src/api/generated';
import { getButton, getField, openEditor, openMyShoots, seedShoot } from './support/shoots';
import { createAccount, expect, test, type TestAccount } from './support';

function seedCategory(account: TestAccount, name: string) {
  return createCategory({ name, color: '#E0558A' }, account.requestOptions);
}

test('a category created in the editor labels the shoot and filters the list', async ({ page }) => {
  const account = await createAccount();
  await seedShoot(account);
  await seedShoot(account, { title: 'Lookbook' });
  await openMyShoots(page, account);
  await openEditor(page, /Engagement session/);

  await getButton(page, 'New category').click();
  await getField(page, 'Name').fill(' Couples ');
  await getButton(page, 'Save category').click();
  await expect(page.getByRole('checkbox', { name: 'Couples' })).toBeChecked();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Couples' }).click();

  await expect(getButton(page, /Engagement session/)).toContainText('Couples');
  await expect(getButton(page, /Lookbook/)).toHaveCount(0);
});

test('the editor lists the shoot’s category first', async ({ page }) => {
  const account = await createAccount();
  await seedCategory(account, 'Brand');
  await seedShoot(account, { categoryId: (await seedCategory(account, 'Couples')).id });
  await openMyShoots(page, account);

  await openEditor(page, /Engagement session/);

  await expect(page.getByRole('checkbox')).toHaveText(['Couples', 'Brand']);
});

test('a category is renamed, recoloured and deleted, and its shoots are kept', async ({ page }) => {
  const account = await createAccount();
  await seedShoot(account, { categoryId: (await seedCategory(account, 'Couples')).id });
  await openMyShoots(page, account);
  await getButton(page, 'Categories').click();

  await getButton(page, 'Edit Couples').click();
  await getField(page, 'Name').fill('Weddings');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await getButton(page, 'Save category').click();
  await expect
    .poll(() => listCategories(account.requestOptions))
    .toMatchObject([{ name: 'Weddings', color: '#12968A' }]);

  await getButton(page, 'Delete Weddings').click();
  await getButton(page, 'Delete category').click();
  await expect(page.getByRole('heading', { name: 'No categories yet' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Engagement session/)).toContainText('Uncategorised');
});

test('a sixth category on the Free plan opens the Paywall and keeps the name', async ({ page }) => {
  const account = await createAccount();
  await Promise.all([...'ABCDE'].map(name => seedCategory(account, name)));
  await openMyShoots(page, account);
  await getButton(page, 'Categories').click();
  await getButton(page, 'New category').click();
  await getField(page, 'Name').fill('Aerial');

  await getButton(page, 'Save category').click();
  await expect(getButton(page, 'Purchase')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveCount(0);
  await getButton(page, 'Close').click();

  await expect(getField(page, 'Name')).toHaveValue('Aerial');
  expect(await listCategories(account.requestOptions)).toHaveLength(5);
});
