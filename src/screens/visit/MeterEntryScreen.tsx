import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MachineNotice } from '../../components/meter/MachineNotice';
import { MeterFields } from '../../components/meter/MeterFields';
import { MissingMachine } from '../../components/meter/MissingMachine';
import { OptionalFields } from '../../components/meter/OptionalFields';
import { PlausibilityDialog } from '../../components/meter/PlausibilityDialog';
import { RolloverDialog, type RolloverDialogProps } from '../../components/meter/RolloverDialog';
import { SaveBar } from '../../components/meter/SaveBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { LeaveDialog } from '../../components/ui/LeaveDialog';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { EditableVisit } from '../../components/visit/EditableVisit';
import { joinCaption } from '../../domain/text';
import { findNextStep, type VisitMachine } from '../../domain/visit/machines';
import { useFormatter } from '../../hooks/useFormatter';
import { useMeterEntry } from '../../hooks/useMeterEntry';
import { useMeterFocus } from '../../hooks/useMeterFocus';
import type { RootScreenProps } from '../../navigation/types';
import type { VisitDetail } from '../../services/visit/loading';
import { spacing } from '../../theme';

export function MeterEntryScreen({ route }: RootScreenProps<'MeterEntry'>) {
  const { visitId, machineId } = route.params;
  return (
    <EditableVisit visitId={visitId}>
      {(detail) => {
        const item = detail.machines.find(({ machine }) => machine.id === machineId);
        if (!item) return <MissingMachine venueName={detail.visit.snapshot.venue.name} />;
        return <MeterEntryForm key={machineId} detail={detail} item={item} />;
      }}
    </EditableVisit>
  );
}

function MeterEntryForm({ detail, item }: { detail: VisitDetail; item: VisitMachine }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { form, leaveGuard, pendingSave, checkPlausibility, ...actions } = useMeterEntry(detail, item);
  const { setLastFocusedField, focusNextField } = useMeterFocus(form, item.machine);
  const { visit, machines } = detail;
  const { machine, entry } = item;

  const unitValue = t('meter.unitValue', { amount: formatMoney(Math.round(machine.meterMultiplier * 100)) });
  const position = t('meter.position', { position: machines.indexOf(item) + 1, total: machines.length });
  const footer = focusNextField ? (
    <Button label={t('common.next')} icon="arrow-forward" onPress={focusNextField} />
  ) : (
    <SaveBar nextStep={findNextStep(visit, machines, item)} onSave={actions.saveEntry} />
  );
  return (
    <StackScreen
      title={machine.code}
      subtitle={joinCaption(t(`machine.kind.${machine.kind}`), machine.serial, unitValue)}
      trailing={
        <AppText variant="caption" tone="secondary" style={styles.position}>
          {position}
        </AppText>
      }
    >
      <ScreenBody footer={footer}>
        <MachineNotice item={item} />
        <MeterFields
          form={form}
          machine={machine}
          checkPlausibility={checkPlausibility}
          onFieldFocus={setLastFocusedField}
          onSubmit={focusNextField ?? (() => actions.saveEntry(null))}
        />
        <OptionalFields
          form={form}
          machine={machine}
          cashOps={visit.records.cashOps}
          onAddCashCount={actions.addCashCount}
          onAddReset={actions.addReset}
        />
        {entry && (
          <DeleteButton
            label={t('meter.delete.action')}
            dialogTitle={t('meter.delete.title', { code: machine.code })}
            onDelete={() => actions.deleteEntry(entry.id)}
          />
        )}
      </ScreenBody>
      {pendingSave && (
        <SaveConfirmationDialog
          machine={machine}
          plausibility={pendingSave.plausibility}
          candidates={pendingSave.rolloverCandidates}
          onConfirm={() => actions.confirmSave(pendingSave)}
          onDecline={actions.cancelSave}
          onReset={actions.addReset}
        />
      )}
      <LeaveDialog guard={leaveGuard} />
    </StackScreen>
  );
}

function SaveConfirmationDialog({ candidates, onReset, ...props }: RolloverDialogProps) {
  if (candidates.length === 0) return <PlausibilityDialog {...props} />;
  return <RolloverDialog {...props} candidates={candidates} onReset={onReset} />;
}

const styles = StyleSheet.create({
  position: { marginRight: spacing.md },
});
