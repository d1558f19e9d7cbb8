import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the app uses. `setMany` is atomic. */
export type KeyValueStore = Pick<
  AsyncStorage,
  | 'getItem'
  | 'getMany'
  | 'getAllKeys'
  | 'setItem'
  | 'setMany'
  | 'removeItem'
  | 'removeMany'
  | 'clear'
>;
