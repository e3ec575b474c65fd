import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../../src/api/httpClient';

export interface MockRequest {
  /** Method and path, such as "GET /me". */
  route: string;
  body: unknown;
  params: unknown;
  authorization: unknown;
}

export type MockResponse = { status?: number; body?: unknown } | 'networkError';

function parseRequest(config: InternalAxiosRequestConfig): MockRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params,
    authorization: config.headers.Authorization,
  };
}

/** Answers the app's requests with `respond`. Returns the list that records them. */
export function mockServer(
  respond: (request: MockRequest) => MockResponse | Promise<MockResponse>,
): MockRequest[] {
  const requests: MockRequest[] = [];
  httpClient.defaults.adapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const result = await respond(request);
    if (result === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body: data } = result;
    const response = { status, statusText: '', headers: {}, data, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return requests;
}
