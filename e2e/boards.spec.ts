import type { Page } from '@playwright/test';
import {
  createBoard,
  joinBoard,
  listBoards,
  listShoots,
  setBoardMemberRole,
} from '../src/api/generated';
import {
  getButton,
  getField,
  getVisibleText,
  openEditor,
  openMyShoots,
  renameShoot,
  seedShoot,
} from './support/shoots';
import { createAccount, expect, getActivityTexts, openLink, setControl, test } from './support';

async function seedSharedBoard() {
  const owner = await createAccount({ plan: 'pro' });
  const member = await createAccount({ displayName: 'Jonas Okafor' });
  const board = await createBoard({ name: 'Studio crew' }, owner.requestOptions);
  await joinBoard({ inviteCode: board.inviteCode! }, member.requestOptions);
  await seedShoot(owner, { boardId: board.id });
  return { owner, member, board };
}

async function openBoard(page: Page) {
  await getButton(page, 'Shared Boards').click();
  await getButton(page, /^Studio crew/).click();
}

test('a new board is joined through its invitation, and its shoots appear live', async ({
  page,
  browser,
}) => {
  const owner = await createAccount({ plan: 'pro' });
  const memberPage = await browser.newPage();
  await seedShoot(owner);
  await openMyShoots(page, owner);
  await openMyShoots(memberPage, await createAccount({ displayName: 'Jonas Okafor' }));

  await getButton(page, 'Shared Boards').click();
  await getButton(page, 'New board').click();
  await getField(page, 'Board name').fill('Studio crew');
  await getButton(page, 'Create board').click();
  await getButton(page, 'Copy').click();
  await getButton(page, 'Share').click();
  const [inviteCode] = await getActivityTexts(page, 'Clipboard');
  const inviteLink = `sunslate://join/${inviteCode}`;
  expect(await getActivityTexts(page, 'Share sheet')).toEqual([
    expect.stringContaining(inviteLink),
  ]);

  await openLink(memberPage, inviteLink);
  await getButton(memberPage, 'Join board').click();
  await expect(getVisibleText(memberPage, 'You are a viewer')).toBeVisible();
  await expect(getButton(page, /Jonas Okafor/)).toContainText('Viewer');

  await getButton(memberPage, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openEditor(page, /Engagement session/);
  await getButton(page, /^Board/).click();
  await page.getByRole('radio', { name: 'Studio crew' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(memberPage, /Engagement session/)).toContainText('Studio crew');
  await memberPage.close();
});

test('two members see each other’s edits until one is removed', async ({ page, browser }) => {
  const { owner, member } = await seedSharedBoard();
  const ownerPage = await browser.newPage();
  await openMyShoots(ownerPage, owner);
  await openMyShoots(page, member);
  await getButton(page, /Engagement session/).click();
  await expect(getVisibleText(page, 'View only')).toBeVisible();
  await expect(getButton(page, 'Edit')).toHaveCount(0);

  await renameShoot(ownerPage, /Engagement session/, 'Proposal');
  await expect(page.getByRole('heading', { name: 'Proposal' })).toBeVisible();
  await expect(getVisibleText(page, /^Changed just now by Maya Lindqvist/)).toBeVisible();

  async function openMemberSheet() {
    await openBoard(ownerPage);
    await getButton(ownerPage, /Jonas Okafor/).click();
  }

  await openMemberSheet();
  await ownerPage.getByRole('radio', { name: /^Editor/ }).click();
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Back').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Elopement');
  await getButton(page, 'Save').click();
  await expect(getButton(ownerPage, /Elopement/)).toBeVisible();

  await openMemberSheet();
  await getButton(ownerPage, 'Remove from board').click();
  await expect(getVisibleText(ownerPage, /their shoots on this board pass to you/)).toBeVisible();
  await getButton(ownerPage, 'Remove member').click();
  await expect(page.getByRole('heading', { name: 'This shoot is gone' })).toBeVisible();
  await ownerPage.close();
});

test('the board filter separates personal shoots from a board’s', async ({ page }) => {
  const { owner } = await seedSharedBoard();
  await seedShoot(owner, { title: 'Portfolio session' });
  await openMyShoots(page, owner);

  await getButton(page, /^Board filter/).click();
  await page.getByRole('radio', { name: 'Personal' }).click();

  await expect(getButton(page, /session/)).toHaveText([/Portfolio session/]);
});

test('a board’s page leads to its shoots', async ({ page }) => {
  const { owner } = await seedSharedBoard();
  await seedShoot(owner, { title: 'Portfolio session' });
  await openMyShoots(page, owner);
  await openBoard(page);

  await getButton(page, 'View shoots').click();

  await expect(getButton(page, /session/)).toHaveText([/Engagement session/]);
});

test('a shoot planned from a board’s page is on that board', async ({ page }) => {
  const { owner } = await seedSharedBoard();
  await openMyShoots(page, owner);
  await openBoard(page);

  await getButton(page, 'Plan a shoot').click();

  await expect(getButton(page, /^Board/)).toContainText('Studio crew');
});

test('a shoot is planned from a board’s page without a connection', async ({ page }) => {
  const { owner } = await seedSharedBoard();
  await openMyShoots(page, owner);
  await expect(getButton(page, /^Board filter/)).toBeVisible();
  await setControl(page, 'Network', 'offline');
  await openBoard(page);

  await getButton(page, 'Plan a shoot').click();

  await expect(getButton(page, /^Board/)).toContainText('Studio crew');
});

test('a board without shoots offers to plan one on it', async ({ page }) => {
  const owner = await createAccount({ plan: 'pro' });
  await createBoard({ name: 'Studio crew' }, owner.requestOptions);
  await seedShoot(owner);
  await openMyShoots(page, owner);
  await openBoard(page);
  await getButton(page, 'View shoots').click();
  await expect(page.getByRole('heading', { name: 'Nothing coming up' })).toBeVisible();

  await getButton(page, 'Plan a shoot').click();

  await expect(getButton(page, /^Board/)).toContainText('Studio crew');
});

test('a member who leaves passes their shoots to the owner', async ({ page }) => {
  const { owner, member, board } = await seedSharedBoard();
  await setBoardMemberRole(
    board.id,
    member.session.user.id,
    { role: 'editor' },
    owner.requestOptions,
  );
  const { id } = await seedShoot(member, { boardId: board.id });
  await openMyShoots(page, member);
  await openBoard(page);

  await getButton(page, 'Leave board').click();
  await expect(getVisibleText(page, /your own shoots on it pass to Maya Lindqvist/)).toBeVisible();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('heading', { name: 'Plan with your crew' })).toBeVisible();
  expect(await listShoots(owner.requestOptions)).toContainEqual(
    expect.objectContaining({ id, ownerId: owner.session.user.id }),
  );
});

test('the owner renames and deletes a board, and keeps its shoots', async ({ page }) => {
  const { owner } = await seedSharedBoard();
  await openMyShoots(page, owner);
  await openBoard(page);

  await getButton(page, 'Rename board').click();
  await getField(page, 'Board name').fill('Second unit');
  await getButton(page, 'Rename').click();
  await expect(page.getByRole('heading', { name: 'Second unit' })).toBeVisible();
  await getButton(page, 'Delete board').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listBoards(owner.requestOptions)).toEqual([]);
  expect(await listShoots(owner.requestOptions)).toMatchObject([{ boardId: null }]);
});

test.describe('a Free user without boards', () => {
  test.beforeEach(async ({ page }) => {
    await openMyShoots(page, await createAccount());
    await getButton(page, 'Shared Boards').click();
  });

  test('needs Pro to create one', async ({ page }) => {
    await getButton(page, 'New board').click();

    await expect(getVisibleText(page, 'Creating a shared board needs Pro.')).toBeVisible();
  });

  test('is told that an invite code is unknown', async ({ page }) => {
    await getButton(page, 'Join with a code').click();
    await getField(page, 'Invite code').fill('zzzz 9999');
    await getButton(page, 'Join board').click();

    await expect(page.getByRole('alert')).toContainText('code');
  });

  test('sees Offline without a connection', async ({ page }) => {
    await setControl(page, 'Network', 'offline');

    await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  });
});
