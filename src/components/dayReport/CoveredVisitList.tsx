import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import { calculateNetCashCents } from '../../domain/dayReport/cashFlows';
import type { DayReportEntry } from '../../domain/dayReport/dayReport';
import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../navigation/types';
import { CardFlatList } from '../ui/CardFlatList';
import { ListRow } from '../ui/ListRow';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionHeader } from '../ui/SectionHeader';

const NON_CASH_FLOWS = ['chequeCents', 'transferCents', 'nonCashToVenuesCents'] as const;

interface CoveredVisitListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  entries: DayReportEntry[];
  currency?: string;
  /** The main action, as in ScreenBody. */
  footer: ReactNode;
  /** Scrolls with the list, above its first visit. It can hold text fields. */
  children: ReactNode;
}

/** A screen's body that ends with each visit, and what it added to the cash in hand. */
export function CoveredVisitList({
  entries,
  currency,
  footer,
  refreshControl,
  children,
}: CoveredVisitListProps) {
  const { t } = useTranslation();
  return (
    <CardFlatList
      header={
        <>
          {children}
          {entries.length > 0 && (
            <SectionHeader title={t('dayReport.visitCount', { count: entries.length })} />
          )}
        </>
      }
      items={entries}
      getKey={({ visitId }) => visitId}
      renderRow={(entry) => <CoveredVisitRow entry={entry} currency={currency} />}
      refreshControl={refreshControl}
      renderScrollComponent={(props) => (
        // Android would detach an invalid field that is off the screen, and it could not take the focus.
        <ScreenBody {...props} removeClippedSubviews={false} keyboardDismissMode="none" footer={footer} />
      )}
    />
  );
}

// Memoized, because each keystroke in the header renders the list.
const CoveredVisitRow = memo(function CoveredVisitRow({
  entry: { visitId, venueName, receiptNumber, isCorrection, flows },
  currency,
}: {
  entry: DayReportEntry;
  currency?: string;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter(currency);
  const navigation = useRootNavigation();
  const nonCashCaptions = NON_CASH_FLOWS.map(
    (name) => flows[name] !== 0 && `${t(`dayReport.flow.${name}`)} ${formatMoney(flows[name])}`,
  );
  return (
    <ListRow
      title={venueName}
      subtitle={joinCaption(receiptNumber, isCorrection && t('dayReport.correction'), ...nonCashCaptions)}
      value={{ text: formatSignedMoney(calculateNetCashCents(flows)) }}
      hasChevron
      onPress={() => navigation.navigate('Receipt', { visitId })}
    />
  );
});
