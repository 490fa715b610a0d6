import { useTranslation } from 'react-i18next';

import type { VisitMachine } from '../../domain/visit/machines';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface UnreadMachinesDialogProps {
  machines: VisitMachine[];
  onSelect: (machineId: string) => void;
  onDismiss: () => void;
}

export function UnreadMachinesDialog({ machines, onSelect, onDismiss }: UnreadMachinesDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="speedometer"
      tone="warning"
      title={t('visit.blocked.title', { count: machines.length })}
      message={t('visit.blocked.message')}
      onDismiss={onDismiss}
    >
      {machines.map(({ machine }, index) => (
        <Button
          key={machine.id}
          label={t('visit.blocked.read', { code: machine.code })}
          size="medium"
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onSelect(machine.id)}
        />
      ))}
      <Button label={t('common.cancel')} size="medium" variant="link" onPress={onDismiss} />
    </Dialog>
  );
}
