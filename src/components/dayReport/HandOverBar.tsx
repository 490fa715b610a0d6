import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DifferenceStat } from './CountStats';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

interface HandOverBarProps {
  cashInHandCents: number;
  /** Null until the cash is counted. */
  differenceCents: number | null;
  onHandOver: () => void;
}

export function HandOverBar({ cashInHandCents, differenceCents, onHandOver }: HandOverBarProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Row spread style={styles.row}>
      {differenceCents === null ? (
        <Stat
          label={t('dayReport.cashInHand')}
          value={formatMoney(cashInHandCents)}
          tone="primary"
          size="figure"
        />
      ) : (
        <DifferenceStat cents={differenceCents} />
      )}
      <Button label={t('dayReport.handOver')} icon="wallet" onPress={onHandOver} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: spacing.xs },
  button: { flexGrow: 1 },
});
