import { useState } from 'react';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import { listUnreadMachines } from '../domain/visit/machines';
import { useRootNavigation } from '../navigation/types';
import { adoptCurrentTerms } from '../services/visit/editing';
import type { VisitDetail } from '../services/visit/loading';
import { discardVisit } from '../services/visit/opening';

export function useVisit({ visit, machines }: VisitDetail) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const [isCloseBlocked, setIsCloseBlocked] = useState(false);
  const visitId = visit.id;
  const unreadMachines = listUnreadMachines(machines);

  function openMeterEntry(machineId: string): void {
    setIsCloseBlocked(false);
    navigation.navigate('MeterEntry', { visitId, machineId });
  }

  function openTotalCount(): void {
    if (unreadMachines.length === 0) {
      navigation.navigate('TotalCount', { visitId });
      return;
    }
    runtime.adapters.playHaptic('warning');
    setIsCloseBlocked(true);
  }

  return {
    isCloseBlocked,
    dismissCloseBlocked: () => setIsCloseBlocked(false),
    unreadMachines,
    openMeterEntry,
    openScanner: () => navigation.navigate('Scanner', { visitId }),
    openTotalCount,
    adoptTerms: useAction(() => adoptCurrentTerms(runtime, visitId)).run,
    confirmDiscard: useAction(() => {
      discardVisit(runtime, visitId);
      navigation.goBack();
    }).run,
  };
}
