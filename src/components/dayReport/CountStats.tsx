import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDifference } from './describeDayReport';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

export function DifferenceStat({ cents, currency }: { cents: number; currency?: string }) {
  const { t } = useTranslation();
  const { label, tone } = describeDifference(t, useFormatter(currency), cents);
  return <Stat label={t('dayReport.difference.label')} value={label} tone={tone} />;
}

interface CountStatsProps {
  label: string;
  countedCents: number;
  expectedCents: number;
  currency: string;
}

export function CountStats({ label, countedCents, expectedCents, currency }: CountStatsProps) {
  return (
    <Row spread style={styles.row}>
      <Stat label={label} value={useFormatter(currency).formatMoney(countedCents)} />
      <DifferenceStat cents={countedCents - expectedCents} currency={currency} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
});
