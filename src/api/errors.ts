import { AxiosError, isAxiosError } from 'axios';
import type { ErrorBody } from './generated';

const PAYWALL_CODES = ['plan_limit', 'pro_required'];

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's error body, or undefined when the response came from a proxy or never came. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | null>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' && typeof body.message === 'string' ? body : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

/** True when no response arrived, whether the connection failed or timed out. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status === 429 || status >= 500;
}

export function isPaywallError(error: unknown): boolean {
  return getErrorStatus(error) === 403 && PAYWALL_CODES.includes(getErrorBody(error)?.code ?? '');
}

/** Returns a sentence for the user that names the cause of a failed request. */
export function getErrorMessage(error: unknown): string {
  if (isTimeoutError(error)) {
    return 'The server took too long to answer. Try again.';
  }
  if (isNetworkError(error)) {
    return 'No connection. Check your signal and try again.';
  }
  return getErrorBody(error)?.message ?? 'Something went wrong. Try again.';
}
