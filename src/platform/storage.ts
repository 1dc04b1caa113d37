import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import RNFS from 'react-native-fs';
import type { Storage } from '../services/storage';

const NAME = 'sambung';

/** Lets the records follow a rider to a new iPhone. The library excludes them each time that it opens them. */
function includeInBackups() {
  const support = `${RNFS.LibraryDirectoryPath}/Application Support/${getBundleId()}`;
  return RNFS.mkdir(`${support}/async-storage/databases/${NAME}`, { NSURLIsExcludedFromBackupKey: false });
}

export function createStorage(): Storage {
  const database = createAsyncStorage(NAME);
  // The first call opens the database. After a failure, the next launch tries again.
  if (Platform.OS === 'ios') Promise.allSettled([database.getAllKeys().then(includeInBackups)]);
  return { read: key => database.getItem(key), write: (key, text) => database.setItem(key, text) };
}
