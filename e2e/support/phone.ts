import type { Page } from '@playwright/test';
import { CONTROLS_STORAGE_KEY } from '../../dev/browser/bridge';
import { SESSION_STORAGE_KEY } from '../../dev/fakes/tokenVault';
import { getApiUrl, type TestAccount } from './api';

interface LaunchOptions {
  /** Starts signed in as this account. */
  account?: TestAccount;
  /** The initial option of each named control. */
  controls?: Record<string, string>;
}

export async function launchApp(page: Page, { account, controls = {} }: LaunchOptions = {}) {
  const apiUrl = account?.requestOptions.baseURL ?? getApiUrl();
  const storageItems = {
    [CONTROLS_STORAGE_KEY]: JSON.stringify(controls),
    [SESSION_STORAGE_KEY]: JSON.stringify(account?.session ?? null),
  };
  await page.addInitScript(
    settings => {
      window.sunslateApiUrl = settings.apiUrl;
      const isFirstLaunch = localStorage.length === 0;
      if (isFirstLaunch) {
        Object.assign(localStorage, settings.storageItems);
      }
    },
    { apiUrl, storageItems },
  );
  await page.goto(`${process.env.E2E_PREVIEW_URL}/phone.html`);
}

/** Runs in the page. IndexedDB answers a read only after the earlier writes to its store. */
async function waitForStorageWrites(): Promise<void> {
  const waitForSuccess = (request: IDBRequest) =>
    new Promise(resolve => request.addEventListener('success', resolve));
  for (const { name } of await indexedDB.databases()) {
    const connection = indexedDB.open(name!);
    await waitForSuccess(connection);
    const database = connection.result;
    for (const storeName of Array.from(database.objectStoreNames)) {
      await waitForSuccess(database.transaction(storeName).objectStore(storeName).count());
    }
    database.close();
  }
}

/** Restarts the app with its storage kept. A bare reload would abort the writes in progress. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(waitForStorageWrites);
  await page.reload();
}

/** Chooses an option of a fake's control, for example ("Network", "offline"). */
export async function setControl(page: Page, label: string, option: string): Promise<void> {
  await page.evaluate(choice => window.sunslatePreview.setControl(...choice), [
    label,
    option,
  ] as const);
}

export async function runAction(page: Page, label: string): Promise<void> {
  await page.evaluate(actionLabel => window.sunslatePreview.runAction(actionLabel), label);
}

/** Returns the texts of the activities of one kind that the fakes recorded, oldest first. */
export function getActivityTexts(page: Page, kind: string): Promise<string[]> {
  return page.evaluate(
    activityKind =>
      window.sunslatePreview
        .getActivities()
        .filter(activity => activity.kind === activityKind)
        .map(activity => activity.text),
    kind,
  );
}

/** Presses the newest activity of one kind, as a user taps a notification. */
export async function pressActivity(page: Page, kind: string): Promise<void> {
  await page.evaluate(
    activityKind =>
      window.sunslatePreview
        .getActivities()
        .findLast(activity => activity.kind === activityKind)
        ?.onPress?.(),
    kind,
  );
}

export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate(link => window.sunslatePreview.openLink(link), url);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
