import { useTranslation } from 'react-i18next';

import type { VisitMachine } from '../../domain/visit/machines';
import { Banner } from '../ui/Banner';

const BANNERS_BY_NOTICE = {
  removedByOffice: { tone: 'warning', icon: 'business' },
  takenAway: { tone: 'warning', icon: 'exit' },
  outOfService: { tone: 'danger', icon: 'construct' },
  openingReading: { tone: 'primary', icon: 'move' },
  closingReading: { tone: 'primary', icon: 'move' },
} as const;

/** Says why the machine's reading is optional, or which movement needs it. */
export function MachineNotice({ item }: { item: VisitMachine }) {
  const { t } = useTranslation();
  const notice = selectNotice(item);
  return notice && <Banner {...BANNERS_BY_NOTICE[notice]} message={t(`meter.notice.${notice}`)} />;
}

function selectNotice({ machine, placement, movement }: VisitMachine): keyof typeof BANNERS_BY_NOTICE | null {
  if (placement !== 'present') return placement;
  if (movement?.action === 'install') return 'openingReading';
  if (machine.status === 'outOfService') return 'outOfService';
  return movement ? 'closingReading' : null;
}
