import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MeterField, type MeterForm } from './MeterField';
import { NetCard } from './NetCard';
import { METER_NAMES, type MeterName } from '../../domain/meter';
import type { Machine } from '../../domain/types';
import { evaluateMeterField, type MeterFormValues } from '../../domain/visit/meterForm';
import { spacing } from '../../theme';

/** The width of one digit in a meter field, with its part of the group separators. */
const DIGIT_WIDTH = 18;

interface MeterFieldsProps {
  form: MeterForm;
  machine: Machine;
  onFocusChange: (meterName: MeterName | null) => void;
  onSubmit: () => void;
}

/** The two readings and the net that they give. A keystroke renders this component only. */
export function MeterFields({ form, machine, onFocusChange, onSubmit }: MeterFieldsProps) {
  const values = useWatch({ control: form.control }) as MeterFormValues;
  const results = {
    in: evaluateMeterField(machine, values, 'in'),
    out: evaluateMeterField(machine, values, 'out'),
  };
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * spacing.lg - spacing.md) / 2;
  const isStacked = machine.meterDigits * DIGIT_WIDTH * fontScale > columnWidth;

  return (
    <>
      <View style={[styles.fields, !isStacked && styles.row]}>
        {METER_NAMES.map((meterName) => (
          <View key={meterName} style={!isStacked && styles.column}>
            <MeterField
              form={form}
              machine={machine}
              meterName={meterName}
              result={results[meterName]}
              autoFocus={meterName === 'in'}
              onFocus={() => onFocusChange(meterName)}
              onBlur={() => onFocusChange(null)}
              onSubmitEditing={onSubmit}
            />
          </View>
        ))}
      </View>
      <NetCard machine={machine} inResult={results.in} outResult={results.out} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
