import { useTranslation } from 'react-i18next';

import { DoneMark } from './DoneMark';
import { joinCaption } from '../../domain/text';
import type { VisitMachine } from '../../domain/visit/machines';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme';
import { getVarianceBadge } from '../cash/getVarianceBadge';
import { getMachineBadge } from '../machines/getMachineBadge';
import { MachineTile } from '../machines/MachineTile';
import type { BadgeProps } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function VisitMachineRow({ item, onPress }: { item: VisitMachine; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const { machine, placement, movement, needsReading, entry, amounts } = item;
  const isBalanced = machine.kind === 'changeMachine' && machine.lastIn !== null && amounts?.netCents === 0;

  function getSubtitle(): string {
    const lastBreakdown = machine.openBreakdowns.at(-1);
    if (movement?.action === 'install') return t('visit.openingReading');
    if (lastBreakdown && !entry) return lastBreakdown.description;
    if (machine.lastIn === null) return t('visit.firstReading');
    if (amounts)
      return t('visit.deltas', {
        inDelta: formatNumber(amounts.inDelta),
        outDelta: formatNumber(amounts.outDelta),
      });
    if (movement) return t('visit.closingReading');
    if (machine.lastReadAt) return t('visit.lastRead', { date: formatDate(machine.lastReadAt, 'day') });
    return t(`machine.kind.${machine.kind}`);
  }

  function getResult(): { text: string; tone?: Tone } | undefined {
    if (isBalanced) return { text: t('machine.balanced'), tone: 'secondary' };
    if (amounts) return { text: formatMoney(amounts.netCents) };
    if (entry) return { text: t('visit.checkReading'), tone: 'danger' };
    return needsReading ? { text: t('visit.pending'), tone: 'secondary' } : undefined;
  }

  function getMeterBadge(): BadgeProps | null {
    if (entry?.meterReset) return { label: t('meter.reset.title'), tone: 'primary' };
    return entry?.rolloverMeters.length ? { label: t('receipt.readings.rollover'), tone: 'warning' } : null;
  }

  const result = getResult();
  // The row fits one badge, so the labels of any others go in the subtitle.
  const [badge, ...otherBadges] = [
    getMachineBadge(t, machine, placement),
    getVarianceBadge(t, formatMoney, item.cashVarianceCents),
    getMeterBadge(),
  ].filter((candidate) => candidate !== null);
  return (
    <ListRow
      title={machine.code}
      subtitle={joinCaption(...otherBadges.map(({ label }) => label), getSubtitle())}
      maxSubtitleLines={2}
      subtitleIcon={entry?.photoId ? { name: 'camera', label: t('photo.attached') } : undefined}
      leading={<MachineTile kind={machine.kind} />}
      badge={badge}
      value={result}
      trailing={result && <DoneMark isDone={amounts !== null} />}
      stateLabel={amounts ? t('visit.read') : undefined}
      onPress={onPress}
    />
  );
}
