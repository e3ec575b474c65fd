import axios, { AxiosError, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** The transport of every function in generated.ts. */
export async function sendRequest<ResponseBody>(
  request: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<ResponseBody> {
  const response = await httpClient.request<ResponseBody>({ ...request, ...options });
  // A captive portal answers 200 with its own page, which must not be taken for the server's reply.
  if (typeof response.data === 'string' && response.data.trimStart().startsWith('<')) {
    throw new AxiosError(`The response to ${request.url} is HTML.`, AxiosError.ERR_NETWORK);
  }
  return response.data;
}
