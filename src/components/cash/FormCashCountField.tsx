import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DenominationGrid } from './DenominationGrid';
import { type CashCount, cashCountSchema } from '../../domain/cashCount';
import { useFormatter } from '../../hooks/useFormatter';
import { ChipGroup } from '../ui/ChipGroup';
import { type FieldBinding, useAmountInputProps, useBoundField } from '../ui/FormFields';
import { InlineAlert } from '../ui/InlineAlert';
import { TextField } from '../ui/TextField';

const MODES = ['total', 'denominations'] as const;

/** Cash counted as one total or by denomination. The field's value is a CashCount. */
export function FormCashCountField<Values extends FieldValues, Output>({
  label,
  autoFocus,
  ...binding
}: FieldBinding<Values, Output> & { label: string; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const amountInputProps = useAmountInputProps('large');
  const { ref, value, onChange, error } = useBoundField(binding);
  const count: CashCount = value;

  function changeMode(mode: CashCount['mode']): void {
    const cents = cashCountSchema.safeParse(count).data ?? null;
    onChange({ ...count, mode, total: cents === null ? count.total : formatAmountInput(cents) });
  }

  return (
    <>
      <ChipGroup
        label={t('cashCount.mode')}
        options={MODES.map((mode) => ({ value: mode, label: t(`cashCount.modes.${mode}`) }))}
        value={count.mode}
        onChange={changeMode}
      />
      {count.mode === 'total' ? (
        <TextField
          {...amountInputProps}
          ref={ref}
          label={label}
          isLabelHidden
          autoFocus={autoFocus}
          value={count.total}
          onChangeText={(total) => onChange({ ...count, total })}
          error={error}
        />
      ) : (
        <>
          {error ? <InlineAlert tone="danger" message={error} /> : null}
          <DenominationGrid
            ref={ref}
            quantities={count.quantities}
            onChange={(quantities) => onChange({ ...count, quantities })}
          />
        </>
      )}
    </>
  );
}
