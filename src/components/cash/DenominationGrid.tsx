import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { type CashCount, listDenominations, sumQuantities } from '../../domain/cashCount';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Stat } from '../ui/Stat';
import { TextField } from '../ui/TextField';

const MAX_QUANTITY_DIGITS = 5;

interface DenominationGridProps {
  /** Receives the first input. */
  ref: Ref<TextInput>;
  quantities: CashCount['quantities'];
  onChange: (quantities: CashCount['quantities']) => void;
}

export function DenominationGrid({ ref, quantities, onChange }: DenominationGridProps) {
  const { t } = useTranslation();
  const { currency, formatMoney } = useFormatter();

  return (
    <>
      <View style={styles.grid}>
        {listDenominations(currency).map((cents, index) => (
          <View key={cents} style={styles.cell}>
            <AppText variant="label" tone={quantities[cents] ? 'primary' : 'secondary'} align="center">
              {formatMoney(cents)}
            </AppText>
            <TextField
              ref={index === 0 ? ref : undefined}
              label={t('cashCount.quantity', { denomination: formatMoney(cents) })}
              isLabelHidden
              inputMode="numeric"
              placeholder="× 0"
              maxLength={MAX_QUANTITY_DIGITS}
              value={quantities[cents] ?? ''}
              onChangeText={(text) => onChange({ ...quantities, [cents]: text.replace(/\D/g, '') })}
              style={styles.input}
            />
          </View>
        ))}
      </View>
      <Stat
        label={t('cashCount.sum')}
        value={formatMoney(sumQuantities(quantities))}
        size="figure"
        align="center"
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, marginHorizontal: -spacing.xs },
  cell: { width: '33.3%', justifyContent: 'flex-end', gap: 2, padding: spacing.xs },
  input: { paddingHorizontal: 0, fontWeight: '700', fontVariant: ['tabular-nums'], textAlign: 'center' },
});
