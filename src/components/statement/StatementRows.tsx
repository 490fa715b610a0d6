import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatementRow, StatementTable } from '../../services/receipt/statementRows';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';

export function StatementRows({ rows }: { rows: StatementRow[] }) {
  return rows.map(({ label, detail, amount, isTotal }, index) => (
    <View key={index} accessible aria-label={[`${label} ${amount}`, detail].filter(Boolean).join(', ')}>
      <Row style={styles.row}>
        <AppText
          variant={isTotal ? 'lineStrong' : 'line'}
          tone={isTotal ? 'text' : 'secondary'}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText variant={isTotal ? 'lineStrong' : 'line'} align="right">
          {amount}
        </AppText>
      </Row>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  ));
}

/** `children` precede the rows. */
export function StatementCard({ title, rows, children }: PropsWithChildren<StatementTable>) {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {children}
        <StatementRows rows={rows} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
});
