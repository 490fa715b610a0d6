import { useTranslation } from 'react-i18next';

import { getMachinePlacement } from '../../domain/machine';
import type { Machine } from '../../domain/types';
import { getMachineBadge } from '../machines/getMachineBadge';
import { getMachineRowContent } from '../machines/getMachineRowContent';
import { ListRow } from '../ui/ListRow';

export function VenueMachineRow({ machine, venueId }: { machine: Machine; venueId: string }) {
  const { t } = useTranslation();
  const badge = getMachineBadge(t, machine, getMachinePlacement(machine, venueId));
  return (
    <ListRow
      {...getMachineRowContent(t, machine)}
      badge={badge ?? { label: t('machine.status.active'), tone: 'success' }}
    />
  );
}
