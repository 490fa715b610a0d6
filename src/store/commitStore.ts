import { createStore } from 'zustand/vanilla';

/** Counts SQLite commits, so that screens know when to query again. */
export function createCommitStore() {
  return createStore(() => ({ commitCount: 0 }));
}
