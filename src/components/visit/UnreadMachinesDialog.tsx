import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { VisitMachine } from '../../domain/visit/machines';
import { sizes, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** The part of a button shows that the list scrolls, and Cancel stays in view. */
const VISIBLE_BUTTON_COUNT = 3.5;
/** A list inside a dialog's scroll view cannot be virtualized. The title has the full count. */
const MAX_BUTTON_COUNT = 12;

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
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.buttons}
      >
        {machines.slice(0, MAX_BUTTON_COUNT).map(({ machine }, index) => (
          <Button
            key={machine.id}
            label={t('visit.blocked.read', { code: machine.code })}
            size="medium"
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() => onSelect(machine.id)}
          />
        ))}
      </ScrollView>
      <Button label={t('common.cancel')} size="medium" variant="link" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: VISIBLE_BUTTON_COUNT * (sizes.touchTarget + spacing.sm) },
  buttons: { gap: spacing.sm },
});
