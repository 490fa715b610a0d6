import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MeterField, type MeterFieldBinding } from './MeterField';
import { MeterPair } from './MeterPair';
import { NetCard } from './NetCard';
import { ResetCard } from './ResetCard';
import type { MeterName } from '../../domain/meter';
import type { Plausibility } from '../../domain/plausibility/plausibility';
import { joinCaption } from '../../domain/text';
import { getPreviousValues } from '../../domain/visit/machines';
import { evaluateMeterField, isResetActive, parseMeterValues } from '../../domain/visit/meterFields';
import type { MeterFormValues } from '../../domain/visit/meterForm';
import type { MeterValues } from '../../domain/visit/types';
import { useFormatter } from '../../hooks/useFormatter';

interface MeterFieldsProps extends Omit<MeterFieldBinding, 'values'> {
  checkPlausibility: (values: MeterValues) => Plausibility;
}

/** The readings and the net that they give. */
export function MeterFields({ checkPlausibility, ...props }: MeterFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { form, machine } = props;
  const values = useWatch({ control: form.control }) as MeterFormValues;
  const hasReset = isResetActive(machine, values);
  const previousValues = getPreviousValues(machine);
  const results = {
    in: evaluateMeterField(machine, values, 'in'),
    out: evaluateMeterField(machine, values, 'out'),
  };

  function getCaption(meterName: MeterName): string {
    const result = results[meterName];
    if (!result.ok && hasReset) return t('meter.reset.current');
    if (!result.ok || machine.lastIn === null) return t(`meter.hint.${machine.kind}.${meterName}`);
    return joinCaption(
      t(`meter.delta.${machine.kind}.${meterName}`, { delta: formatNumber(result.delta) }),
      values.rolloverMeters.includes(meterName) && t('meter.rollover.confirmed'),
    );
  }

  return (
    <>
      <MeterPair
        machine={machine}
        texts={[values.in, values.out]}
        renderField={(meterName) => (
          <MeterField
            {...props}
            values={values}
            name={meterName}
            meterName={meterName}
            label={t(`meter.${meterName}`)}
            previous={hasReset ? null : previousValues[meterName]}
            caption={getCaption(meterName)}
            autoFocus={meterName === 'in'}
          />
        )}
      />
      {hasReset && <ResetCard {...props} values={values} />}
      <NetCard
        machine={machine}
        inResult={results.in}
        outResult={results.out}
        plausibility={
          results.in.ok && results.out.ok ? checkPlausibility(parseMeterValues(machine, values)) : null
        }
      />
    </>
  );
}
