import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/platform';

// The default instance is excluded from iCloud backups; those of createAsyncStorage are not.
export const keyValueStorage: KeyValueStorage = AsyncStorage;
