import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryActionRow } from './EntryActionRow';
import { BreakdownRow, CashOpRow, EarlierBreakdownRow, MovementRow } from './EntryRows';
import { listEarlierBreakdowns } from '../../domain/visit/breakdownForm';
import { type EntryKind, getCashOpEntryKind } from '../../domain/visit/records';
import type { Visit } from '../../domain/visit/types';
import { useRootNavigation } from '../../navigation/types';
import { CardList } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

/** The buttons that add an entry to the visit, the entries that it has, and the breakdowns that it can fix. */
export function EntrySection({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openEntryForm(entryKind: EntryKind, ids?: { recordId?: string; fixedBreakdownId?: string }): void {
    navigation.navigate('VisitEntry', { visitId: visit.id, entryKind, ...ids });
  }

  const earlierBreakdownRows = listEarlierBreakdowns(visit).map((record) => (
    <EarlierBreakdownRow
      key={record.id}
      record={record}
      onPress={() => openEntryForm('breakdown', { fixedBreakdownId: record.id })}
    />
  ));

  return (
    <>
      <EntryActionRow onSelect={openEntryForm} />
      <RecordedEntries
        visit={visit}
        onSelect={(entryKind, recordId) => openEntryForm(entryKind, { recordId })}
      />
      <RowSection title={t('entries.breakdown.earlier')} rows={earlierBreakdownRows} />
    </>
  );
}

interface RecordedEntriesProps {
  visit: Visit;
  /** Omitted for a read-only list. */
  onSelect?: (entryKind: EntryKind, recordId: string) => void;
}

export function RecordedEntries({ visit, onSelect }: RecordedEntriesProps) {
  const { t } = useTranslation();
  const { cashOps, breakdowns, movements } = visit.records;

  function getRowProps(entryKind: EntryKind, record: { id: string; machineId?: string | null }) {
    return {
      machineCode: visit.snapshot.machines.find(({ id }) => id === record.machineId)?.code,
      onPress: onSelect && (() => onSelect(entryKind, record.id)),
    };
  }

  const recordRows = [
    ...cashOps.map((record) => (
      <CashOpRow
        key={record.id}
        record={record}
        currency={visit.snapshot.company.currency}
        {...getRowProps(getCashOpEntryKind(record), record)}
      />
    )),
    ...breakdowns.map((record) => (
      <BreakdownRow key={record.id} record={record} {...getRowProps('breakdown', record)} />
    )),
    ...movements.map((record) => (
      <MovementRow key={record.id} record={record} {...getRowProps('movement', record)} />
    )),
  ];
  return <RowSection title={t('entries.recorded')} rows={recordRows} />;
}

function RowSection({ title, rows }: { title: string; rows: ReactElement[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <CardList>{rows}</CardList>
    </>
  );
}
