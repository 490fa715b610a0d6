import { useTranslation } from 'react-i18next';

import { DoneMark } from './DoneMark';
import type { VisitMachine } from '../../domain/visit/machines';
import { useFormatter } from '../../hooks/useFormatter';
import { getMachineBadge } from '../machines/getMachineBadge';
import { MachineTile } from '../machines/MachineTile';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

export function VisitMachineRow({ item, onPress }: { item: VisitMachine; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const { machine, placement, needsReading, entry, amounts } = item;
  const isBalanced = machine.kind === 'changeMachine' && machine.lastIn !== null && amounts?.netCents === 0;

  function getSubtitle(): string {
    const lastBreakdown = machine.openBreakdowns.at(-1);
    if (lastBreakdown && !entry) return lastBreakdown.description;
    if (machine.lastIn === null) return t('visit.firstReading');
    if (amounts)
      return t('visit.deltas', {
        inDelta: formatNumber(amounts.inDelta),
        outDelta: formatNumber(amounts.outDelta),
      });
    if (machine.lastReadAt) return t('visit.lastRead', { date: formatDate(machine.lastReadAt, 'day') });
    return t(`machine.kind.${machine.kind}`);
  }

  function getResult(): string | null {
    if (amounts) return isBalanced ? t('machine.balanced') : formatMoney(amounts.netCents);
    if (entry) return t('visit.checkReading');
    return needsReading ? t('visit.pending') : null;
  }

  function getResultTone() {
    if (amounts) return isBalanced ? 'secondary' : 'text';
    return entry ? 'danger' : 'secondary';
  }

  const result = getResult();
  return (
    <ListRow
      title={machine.code}
      subtitle={getSubtitle()}
      leading={<MachineTile kind={machine.kind} />}
      badge={getMachineBadge(t, machine, placement)}
      trailing={
        result !== null && (
          <>
            <AppText variant="lineStrong" tone={getResultTone()} align="right">
              {result}
            </AppText>
            <DoneMark isDone={amounts !== null} />
          </>
        )
      }
      stateLabel={amounts ? `${result}, ${t('visit.read')}` : (result ?? undefined)}
      onPress={onPress}
    />
  );
}
