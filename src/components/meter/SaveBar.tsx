import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NextStep } from '../../domain/visit/machines';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

interface SaveBarProps {
  nextStep: NextStep | null;
  /** Null returns to the visit. */
  onSave: (nextStep: NextStep | null) => void;
}

export function SaveBar({ nextStep, onSave }: SaveBarProps) {
  const { t } = useTranslation();
  if (!nextStep) return <Button label={t('common.save')} icon="checkmark" onPress={() => onSave(null)} />;
  return (
    <Row>
      <Button label={t('common.save')} variant="secondary" onPress={() => onSave(null)} style={styles.save} />
      <Button
        label={t(`meter.saveAnd.${nextStep.type}`)}
        icon="arrow-forward"
        onPress={() => onSave(nextStep)}
        style={styles.next}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: '28%', alignSelf: 'stretch' },
  next: { flex: 1 },
});
