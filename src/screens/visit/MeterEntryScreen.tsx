import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MachineNotice } from '../../components/meter/MachineNotice';
import { MeterFields } from '../../components/meter/MeterFields';
import { RolloverDialog } from '../../components/meter/RolloverDialog';
import { FormPhotoField } from '../../components/photos/FormPhotoField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { FormNoteField } from '../../components/ui/FormFields';
import { LeaveDialog } from '../../components/ui/LeaveDialog';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { EditableVisit } from '../../components/visit/EditableVisit';
import type { MeterName } from '../../domain/meter';
import { joinCaption } from '../../domain/text';
import type { VisitMachine } from '../../domain/visit/machines';
import { useFormatter } from '../../hooks/useFormatter';
import { useMeterEntry } from '../../hooks/useMeterEntry';
import type { RootScreenProps } from '../../navigation/types';
import type { VisitDetail } from '../../services/visit/loading';

export function MeterEntryScreen({ route }: RootScreenProps<'MeterEntry'>) {
  const { visitId, machineId } = route.params;
  return (
    <EditableVisit visitId={visitId}>
      {(detail) => {
        const item = detail.machines.find(({ machine }) => machine.id === machineId);
        return item && <MeterEntryForm key={machineId} detail={detail} item={item} />;
      }}
    </EditableVisit>
  );
}

function MeterEntryForm({ detail, item }: { detail: VisitDetail; item: VisitMachine }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { form, leaveGuard, saveEntry, deleteEntry, rolloverCandidates, confirmRollover, declineRollover } =
    useMeterEntry(detail.visit.id, item);
  const { machine, entry } = item;

  // iOS's number pad has no return key, so the main button moves from In to Out.
  const [focusedMeter, setFocusedMeter] = useState<MeterName | null>(null);
  const isOutEmpty = useWatch({ control: form.control, name: 'out', compute: (text) => text === '' });
  const mainAction =
    focusedMeter === 'in' && isOutEmpty
      ? ({ label: t('common.next'), icon: 'arrow-forward', onPress: () => form.setFocus('out') } as const)
      : ({ label: t('common.save'), icon: 'checkmark', onPress: () => saveEntry() } as const);

  const unitValue = t('meter.unitValue', { amount: formatMoney(Math.round(machine.meterMultiplier * 100)) });
  const position = t('meter.position', {
    position: detail.machines.indexOf(item) + 1,
    total: detail.machines.length,
  });
  return (
    <StackScreen
      title={machine.code}
      subtitle={joinCaption(t(`machine.kind.${machine.kind}`), machine.serial, unitValue)}
      trailing={
        <AppText variant="caption" tone="secondary">
          {position}
        </AppText>
      }
    >
      <ScreenBody footer={<Button {...mainAction} />}>
        <MachineNotice item={item} />
        <MeterFields
          form={form}
          machine={machine}
          onFocusChange={setFocusedMeter}
          onSubmit={mainAction.onPress}
        />
        <FormPhotoField
          control={form.control}
          name="photoId"
          label={t('meter.photo')}
          caption={machine.code}
        />
        <FormNoteField control={form.control} name="note" label={t('common.noteOptional')} />
        {entry && (
          <DeleteButton
            label={t('meter.delete.action')}
            question={t('meter.delete.title', { code: machine.code })}
            onDelete={() => deleteEntry(entry.id)}
          />
        )}
      </ScreenBody>
      <RolloverDialog
        candidates={rolloverCandidates}
        onConfirm={confirmRollover}
        onDecline={declineRollover}
      />
      <LeaveDialog guard={leaveGuard} />
    </StackScreen>
  );
}
