import { useTranslation } from 'react-i18next';

import { getMachinePlacement } from '../../domain/machine';
import { joinCaption } from '../../domain/text';
import type { Machine } from '../../domain/types';
import { getMachineBadge } from '../machines/getMachineBadge';
import { MachineTile } from '../machines/MachineTile';
import { ListRow } from '../ui/ListRow';

export function VenueMachineRow({ machine, venueId }: { machine: Machine; venueId: string }) {
  const { t } = useTranslation();
  const badge = getMachineBadge(t, machine, getMachinePlacement(machine, venueId));
  return (
    <ListRow
      title={machine.code}
      subtitle={joinCaption(t(`machine.kind.${machine.kind}`), machine.serial)}
      leading={<MachineTile kind={machine.kind} />}
      badge={badge ?? { label: t('machine.status.active'), tone: 'success' }}
    />
  );
}
