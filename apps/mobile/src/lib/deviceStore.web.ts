import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from './deviceStore';

// AsyncStorage's web build uses localStorage, which is too small for a large vocabulary book.
const database = createStore('english-podcast', 'values');

export const deviceStore: KeyValueStore = {
  keys: () => keys<string>(database),
  read: (wanted) => getMany<string | undefined>(wanted, database),
  write: (pairs) => setMany(pairs, database),
  remove: (unwanted) => delMany(unwanted, database),
};
