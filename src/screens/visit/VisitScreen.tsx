import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { EntrySection } from '../../components/entries/EntrySection';
import { Banner } from '../../components/ui/Banner';
import { CardFlatList } from '../../components/ui/CardFlatList';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { StackScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { AppliedChangesBanner } from '../../components/visit/AppliedChangesBanner';
import { ChangesBanner } from '../../components/visit/ChangesBanner';
import { describeProgress } from '../../components/visit/describeProgress';
import { describeRejection } from '../../components/visit/describeRejection';
import { EditableVisit } from '../../components/visit/EditableVisit';
import { NetBar, NetBarSpacer } from '../../components/visit/NetBar';
import { UnreadMachinesDialog } from '../../components/visit/UnreadMachinesDialog';
import { VisitMachineRow } from '../../components/visit/VisitMachineRow';
import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useVisit } from '../../hooks/useVisit';
import type { RootScreenProps } from '../../navigation/types';
import type { VisitDetail } from '../../services/visit/loading';

/** Under a longer machine list, the entry buttons would be several screens away. */
const MAX_MACHINES_ABOVE_ENTRIES = 12;

export function VisitScreen({ route }: RootScreenProps<'Visit'>) {
  return (
    <EditableVisit visitId={route.params.visitId}>
      {(detail) => <VisitContent detail={detail} />}
    </EditableVisit>
  );
}

function VisitContent({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const actions = useVisit(detail);
  const { visit, machines, progress } = detail;
  const isServiceStop = visit.kind === 'service';
  const areEntriesFirst = isServiceStop || machines.length > MAX_MACHINES_ABOVE_ENTRIES;
  const progressLabel = describeProgress(t, progress);
  const subtitle = joinCaption(
    isServiceStop && t('serviceStop.name'),
    isSameDay(visit.startedAt, today)
      ? t('visit.started', { time: formatDate(visit.startedAt, 'time') })
      : formatDate(visit.startedAt, 'dateTime'),
    visit.position && t('visit.locationRecorded'),
  );

  return (
    <StackScreen
      title={visit.snapshot.venue.name}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="scan"
          iconSize={26}
          tone="primary"
          label={t('scanner.title')}
          onPress={actions.openScanner}
        />
      }
    >
      <CardFlatList
        header={
          <>
            {visit.rejection && (
              <Banner
                tone="danger"
                icon="alert-circle"
                title={t('visit.rejected.title')}
                message={describeRejection(t, visit)}
              />
            )}
            <AppliedChangesBanner detail={detail} />
            <ChangesBanner
              title={t('visit.changes.availableTitle')}
              changes={detail.availableChanges}
              actionLabel={t('visit.changes.adopt')}
              onAction={actions.adoptTerms}
            />
            {isServiceStop && <Hint text={t('serviceStop.hint')} />}
            {areEntriesFirst && <EntrySection visit={visit} />}
            <SectionHeader title={progressLabel} />
            <ProgressBar label={progressLabel} value={progress.readCount} maximum={progress.machineCount} />
          </>
        }
        items={machines}
        getKey={({ machine }) => machine.id}
        renderRow={(item) => (
          <VisitMachineRow item={item} onPress={() => actions.openMeterEntry(item.machine.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="dice-outline"
            title={t('venues.detail.noMachines')}
            message={t('visit.noMachinesHint')}
          />
        }
        footer={
          <>
            {!areEntriesFirst && <EntrySection visit={visit} />}
            {visit.state === 'open' && (
              <DeleteButton
                label={t('visit.discard.action')}
                dialogTitle={t('visit.discard.title')}
                dialogMessage={t('visit.discard.message')}
                onDelete={actions.confirmDiscard}
              />
            )}
            <NetBarSpacer />
          </>
        }
      />
      <NetBar kind={visit.kind} netCents={progress.netCents} onClose={actions.openTotalCount} />
      {actions.isCloseBlocked && (
        <UnreadMachinesDialog
          machines={actions.unreadMachines}
          onSelect={actions.openMeterEntry}
          onDismiss={actions.dismissCloseBlocked}
        />
      )}
    </StackScreen>
  );
}
