import { useTranslation } from 'react-i18next';

import { MeterField, type MeterFieldBinding } from './MeterField';
import { MeterPair } from './MeterPair';
import { RemovableCard } from './RemovableCard';
import { getPreviousValues } from '../../domain/visit/machines';
import { RESET_FIELD_NAMES } from '../../domain/visit/meterFields';
import { Field } from '../ui/Field';
import { Hint } from '../ui/Hint';

const STAGES = ['final', 'initial'] as const;

/** The old meters' last values and the new meters' first values. */
export function ResetCard(binding: MeterFieldBinding) {
  const { t } = useTranslation();
  const { form, machine, values } = binding;
  const previousValues = getPreviousValues(machine);

  return (
    <RemovableCard
      icon="hardware-chip"
      title={t('meter.reset.title')}
      removeLabel={t('meter.reset.remove')}
      onRemove={() => form.setValue('hasReset', false, { shouldDirty: true })}
    >
      {STAGES.map((stage) => (
        <Field key={stage} label={t(`meter.reset.${stage}.title`)}>
          <MeterPair
            machine={machine}
            texts={Object.values(RESET_FIELD_NAMES[stage]).map((name) => values[name])}
            renderField={(meterName) => (
              <MeterField
                {...binding}
                name={RESET_FIELD_NAMES[stage][meterName]}
                meterName={meterName}
                label={t(`meter.reset.${stage}.${meterName}`)}
                previous={stage === 'final' ? previousValues[meterName] : null}
                autoFocus={stage === 'final' && meterName === 'in' && values.finalIn === ''}
                selectTextOnFocus={stage === 'initial'}
              />
            )}
          />
        </Field>
      ))}
      <Hint text={t('meter.reset.hint')} />
    </RemovableCard>
  );
}
