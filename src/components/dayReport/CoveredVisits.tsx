import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateNetCashCents } from '../../domain/dayReport/cashFlows';
import type { DayReportEntry } from '../../domain/dayReport/dayReport';
import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../navigation/types';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const PAGE_SIZE = 20;
const NON_CASH_FLOWS = ['chequeCents', 'transferCents', 'nonCashToVenuesCents'] as const;

/** Each visit with what it added to the cash in hand. Paged, because it is inside a scroll view. */
export function CoveredVisits({ entries, currency }: { entries: DayReportEntry[]; currency?: string }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter(currency);
  const navigation = useRootNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;

  function describeEntry({ receiptNumber, isCorrection, flows }: DayReportEntry): string {
    return joinCaption(
      receiptNumber,
      isCorrection && t('dayReport.correction'),
      ...NON_CASH_FLOWS.map(
        (name) => flows[name] !== 0 && `${t(`dayReport.flow.${name}`)} ${formatMoney(flows[name])}`,
      ),
    );
  }

  return (
    <>
      <SectionHeader title={t('dayReport.visitCount', { count: entries.length })} />
      <CardList>
        {entries.slice(0, visibleCount).map((entry) => (
          <ListRow
            key={entry.visitId}
            title={entry.venueName}
            subtitle={describeEntry(entry)}
            value={{ text: formatSignedMoney(calculateNetCashCents(entry.flows)) }}
            hasChevron
            onPress={() => navigation.navigate('Receipt', { visitId: entry.visitId })}
          />
        ))}
      </CardList>
      {entries.length > visibleCount && (
        <Button
          label={t('dayReport.showMore')}
          variant="link"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
