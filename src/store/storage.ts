import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** State that only this phone has. Copies of server data are in the query cache instead. */
export const deviceStorage = createAsyncStorage('sunslate');
