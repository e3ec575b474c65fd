import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import type { WeatherScenario } from '../../dev/weatherScenarios';
import {
  getMe,
  registerUser,
  updateMe,
  type Registration,
  type Session,
} from '../../src/api/generated';
import { sendRequest } from '../../src/api/httpClient';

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

interface WeatherOverride {
  scenario: WeatherScenario;
  /** Tests share one server, so each changes the weather only around a position of its own. */
  near: { lat: number; lon: number };
  from?: Date | string;
  to?: Date | string;
}

export function setWeather({ near: { lat, lon }, ...override }: WeatherOverride): Promise<void> {
  const data = { ...override, near: { lat, lon } };
  return callDevRoute({ method: 'POST', url: '/dev/weather', data });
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
  await callDevRoute({ baseURL, method: 'PUT', url: '/dev/plan', data: { email, plan } });
  const user = await getMe(requestOptions);
  return { email, password, session: { ...session, user }, requestOptions };
}
