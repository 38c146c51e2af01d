import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Opens the AsyncStorage database named `databaseName`. Its `setMany` is atomic. */
export function createStorage(databaseName) {
  const {getAllKeys, getMany, setMany, removeMany, clear} = createAsyncStorage(databaseName);
  return {getAllKeys, getMany, setMany, removeMany, clear};
}
