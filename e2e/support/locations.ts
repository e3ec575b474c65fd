import { createLocation, listLocations, type Place } from '../../src/api/generated';
import { toPlace } from '../../src/utils/toPlace';
import { createAccount, type TestAccount } from './api';

export async function createAccountWithLocations(
  places: Place[],
  plan?: 'pro',
): Promise<TestAccount> {
  const account = await createAccount({ plan });
  for (const place of places) {
    await createLocation(toPlace(place), account.requestOptions);
  }
  return account;
}

export async function getSavedNames(account: TestAccount): Promise<string[]> {
  const locations = await listLocations(account.requestOptions);
  return locations.map(({ name }) => name);
}
