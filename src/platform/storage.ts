import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../services/storage';

export function createStorage(): Storage {
  const database = createAsyncStorage('sambung');
  return { read: key => database.getItem(key), write: (key, text) => database.setItem(key, text) };
}
