import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MeterForm } from './MeterField';
import { RemovableCard } from './RemovableCard';
import { cashCountSchema, EMPTY_CASH_COUNT } from '../../domain/cashCount';
import { calculateCashVarianceCents, calculateExpectedCashCents } from '../../domain/cashVariance';
import type { CashOp, Machine } from '../../domain/types';
import { evaluateMeterField } from '../../domain/visit/meterFields';
import type { MeterFormValues } from '../../domain/visit/meterForm';
import { useFormatter } from '../../hooks/useFormatter';
import { FormCashCountField } from '../cash/FormCashCountField';
import { getVarianceBadge } from '../cash/getVarianceBadge';
import { Badge } from '../ui/Badge';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Row';
import { Stat } from '../ui/Stat';

interface MachineCash {
  machine: Machine;
  cashOps: CashOp[];
}

export function CountedCashCard({ form, ...machineCash }: MachineCash & { form: MeterForm }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control }) as MeterFormValues;

  function removeCount(): void {
    form.setValue('cashCount', EMPTY_CASH_COUNT, { shouldDirty: true });
    form.setValue('hasCashCount', false, { shouldDirty: true });
    form.clearErrors('cashCount');
  }

  return (
    <RemovableCard
      icon="calculator"
      title={t('meter.cash.title')}
      removeLabel={t('meter.cash.remove')}
      onRemove={removeCount}
    >
      <FormCashCountField
        control={form.control}
        name="cashCount"
        label={t('meter.cash.title')}
        autoFocus={values.cashCount.total === ''}
      />
      <CashComparison {...machineCash} values={values} />
    </RemovableCard>
  );
}

function CashComparison({ machine, cashOps, values }: MachineCash & { values: MeterFormValues }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const inResult = evaluateMeterField(machine, values, 'in');
  const outResult = evaluateMeterField(machine, values, 'out');
  if (!inResult.ok || !outResult.ok) return <Hint text={t('meter.cash.needsReadings')} />;

  const netCents = inResult.grossCents - outResult.grossCents;
  const expectedCents = calculateExpectedCashCents(machine.id, netCents, cashOps);
  const count = { machineId: machine.id, countedCashCents: cashCountSchema.safeParse(values.cashCount).data };
  const badge = getVarianceBadge(t, formatMoney, calculateCashVarianceCents(count, netCents, cashOps));
  return (
    <Row spread>
      <Stat
        label={t(expectedCents === netCents ? 'meter.cash.expected' : 'meter.cash.expectedWithRefills')}
        value={formatMoney(expectedCents)}
      />
      {badge && <Badge {...badge} />}
    </Row>
  );
}
