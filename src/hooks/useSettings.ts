import { useState } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useQuery } from './useQuery';
import { useRuntime } from './useRuntime';
import { returnToSignIn } from '../services/auth/session';
import { signOut, switchUser } from '../services/auth/signIn';
import { updateSettings } from '../services/settings';
import { countPendingDayReports, countPendingVisits, countUnfinishedVisits } from '../services/sync/overview';
import type { Settings } from '../store/settingsStore';

export type SessionExit = 'switchUser' | 'signOut';

export function useSettings() {
  const runtime = useRuntime();
  const pendingVisitCount = useQuery(countPendingVisits);
  const pendingDayReportCount = useQuery(countPendingDayReports);
  const unfinishedCount = useQuery(countUnfinishedVisits);
  const [unconfirmedExit, setUnconfirmedExit] = useState<SessionExit | null>(null);

  const confirmExit = useAction((exit: SessionExit) => {
    setUnconfirmedExit(null);
    return exit === 'signOut' ? signOut(runtime) : switchUser(runtime);
  }).run;

  function requestExit(exit: SessionExit): void {
    if (exit === 'switchUser' && pendingVisitCount + pendingDayReportCount === 0) void confirmExit(exit);
    else setUnconfirmedExit(exit);
  }

  return {
    settings: useStore(runtime.settingsStore),
    changeSettings: useAction((changes: Partial<Settings>) => updateSettings(runtime, changes)).run,
    unsentWork: { pendingVisitCount, pendingDayReportCount, unfinishedCount },
    leaveGuestMode: () => returnToSignIn(runtime, null),
    unconfirmedExit,
    requestExit,
    confirmExit,
    cancelExit: () => setUnconfirmedExit(null),
  };
}
