import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import {
  getMe,
  registerUser,
  updateMe,
  type Registration,
  type Session,
} from '../../src/api/generated';
import { sendRequest } from '../../src/api/httpClient';

const PRO_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

export interface TestAccount {
  email: string;
  password: string;
  session: Session;
  /** Pass as the last argument of a function of src/api/generated to call it as this user. */
  requestOptions: AxiosRequestConfig & { baseURL: string };
}

interface AccountOptions extends Partial<Registration> {
  plan?: 'free' | 'pro';
  onboarded?: boolean;
  /** The address of a server other than the shared one. */
  apiUrl?: string;
}

export function getApiUrl(): string {
  return process.env.E2E_API_URL!;
}

/** Calls one of the dev server's control routes, such as "/dev/weather". */
export function callDevRoute<ResponseBody = void>(
  request: AxiosRequestConfig,
): Promise<ResponseBody> {
  return sendRequest<ResponseBody>({ baseURL: getApiUrl(), ...request });
}

/** Registers a new user through the API: Free, onboarded and with imperial units by default. */
export async function createAccount({
  plan = 'free',
  onboarded = true,
  apiUrl: baseURL = getApiUrl(),
  ...overrides
}: AccountOptions = {}): Promise<TestAccount> {
  const registration: Registration = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
    displayName: 'Maya Lindqvist',
    units: 'imperial',
    ...overrides,
  };
  const { email, password } = registration;
  const session = await registerUser(registration, { baseURL });
  const requestOptions = { baseURL, headers: { Authorization: `Bearer ${session.accessToken}` } };
  await updateMe({ onboarded }, requestOptions);
  if (plan === 'pro') {
    const proExpiresAt = new Date(Date.now() + PRO_DURATION_MS);
    await callDevRoute({ baseURL, method: 'PUT', url: '/dev/plan', data: { email, proExpiresAt } });
  }
  const user = await getMe(requestOptions);
  return { email, password, session: { ...session, user }, requestOptions };
}
