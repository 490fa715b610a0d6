import { useTranslation } from 'react-i18next';

import type { Machine, Terms } from '../../domain/types';
import type { SnapshotChange } from '../../domain/visit/snapshot';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface ChangesBannerProps {
  title: string;
  changes: SnapshotChange[];
  actionLabel: string;
  onAction: () => void;
}

export function ChangesBanner({ title, changes, actionLabel, onAction }: ChangesBannerProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatter();
  if (changes.length === 0) return null;

  function formatTerm(terms: Terms, field: keyof Terms): string {
    if (field === 'taxBasis') return t(`visit.taxBasis.${terms.taxBasis}`);
    if (field === 'taxRemitter') return t(`visit.taxRemitter.${terms.taxRemitter}`);
    return formatPercent(terms[field]);
  }

  function formatLastReadings({ lastIn, lastOut }: Machine): string {
    return lastIn === null || lastOut === null
      ? t('visit.changes.none')
      : `${formatNumber(lastIn)} / ${formatNumber(lastOut)}`;
  }

  function describeChange(change: SnapshotChange): string {
    const formatChange = (name: string, from: string, to: string) =>
      t('visit.changes.change', { name, from, to });
    switch (change.type) {
      case 'term':
        return formatChange(
          t(`visit.changes.${change.field}`),
          formatTerm(change.from, change.field),
          formatTerm(change.to, change.field),
        );
      case 'debt':
        return formatChange(
          t('visit.changes.debt'),
          formatMoney(change.fromCents),
          formatMoney(change.toCents),
        );
      case 'previousReading':
        return formatChange(
          t('visit.changes.previousReading', { code: change.to.code }),
          formatLastReadings(change.from),
          formatLastReadings(change.to),
        );
      case 'machineTerms':
        return t('visit.changes.machineTerms', { code: change.to.code });
    }
  }

  return (
    <Banner
      tone="warning"
      icon="information-circle"
      title={title}
      message={changes.map(describeChange).join('\n')}
    >
      <Button label={actionLabel} size="medium" variant="secondary" onPress={onAction} />
    </Banner>
  );
}
