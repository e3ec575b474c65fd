import axios, { type AxiosRequestConfig } from 'axios';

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
  return response.data;
}
