import { queryClient } from '../../src/api/queryClient';
import { mockServer } from './mockServer';

// A finite gcTime starts timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  queryClient.clear();
  mockServer(() => 'networkError');
});

afterAll(() => queryClient.clear());
