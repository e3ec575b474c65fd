import { createBoard, createCategory, joinBoard, type Place } from '../../src/api/generated';
import { createAccount, type TestAccount } from '../support';
import { createAccountWithLocations } from '../support/locations';
import { getLocalHour, refreshScores, seedShoot } from '../support/shoots';

export interface AccountSize {
  locationCount: number;
  shootCount: number;
  categoryCount: number;
  boardCount: number;
  /** Of the first board, its owner included. */
  memberCount: number;
}

async function seedBoards(owner: TestAccount, { boardCount, memberCount }: AccountSize) {
  const { inviteCode } = await createBoard({ name: 'Studio crew' }, owner.requestOptions);
  for (let index = 1; index < memberCount; index++) {
    const member = await createAccount({ displayName: `Member ${index}` });
    await joinBoard({ inviteCode: inviteCode! }, member.requestOptions);
  }
  for (let index = 1; index < boardCount; index++) {
    await createBoard({ name: `Board ${index}` }, owner.requestOptions);
  }
}

/** Spreads the locations down the coast from San Francisco, and the shoots over two weeks. */
export async function seedAccount(size: AccountSize): Promise<TestAccount> {
  const places: Place[] = Array.from({ length: size.locationCount }, (_, index) => ({
    name: `Viewpoint ${index + 1}`,
    lat: 37.79 - index * 0.08,
    lon: -122.48 + index * 0.08,
    timezone: 'America/Los_Angeles',
  }));
  const account = await createAccountWithLocations(places, 'pro');
  const categoryIds: string[] = [];
  for (let index = 0; index < size.categoryCount; index++) {
    const category = { name: `Category ${index + 1}`, color: '#3D63F5' };
    categoryIds.push((await createCategory(category, account.requestOptions)).id);
  }
  for (let index = 0; index < size.shootCount; index++) {
    const start = getLocalHour(1 + (index % 14), 7 + (index % 11));
    await seedShoot(account, {
      title: `Session ${index + 1}`,
      location: places[index % places.length],
      categoryId: categoryIds[index % categoryIds.length],
      start: start.toJSDate().toISOString(),
      end: start.plus({ hours: 2 }).toJSDate().toISOString(),
    });
  }
  await seedBoards(account, size);
  await refreshScores();
  return account;
}
