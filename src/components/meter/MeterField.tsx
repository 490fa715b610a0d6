import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import type { MeterName } from '../../domain/meter';
import { joinCaption } from '../../domain/text';
import type { Machine } from '../../domain/types';
import type { MeterFieldResult, MeterFormValues } from '../../domain/visit/meterForm';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

export type MeterForm = UseFormReturn<MeterFormValues, unknown, unknown>;

interface MeterFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  form: MeterForm;
  machine: Machine;
  meterName: MeterName;
  result: MeterFieldResult;
}

export function MeterField({ form, machine, meterName, result, ...inputProps }: MeterFieldProps) {
  const { t } = useTranslation();
  const { formatNumber, groupSeparator } = useFormatter();
  const {
    field: { ref, value, onChange },
    formState,
  } = useController({ control: form.control, name: meterName });
  const previous = meterName === 'in' ? machine.lastIn : machine.lastOut;

  function changeText(text: string): void {
    // A rollover is confirmed for one value, so an edit asks again.
    form.setValue(
      'rolloverMeters',
      form.getValues('rolloverMeters').filter((name) => name !== meterName),
    );
    onChange(text.replaceAll(groupSeparator, '').trim());
  }

  function getError(): string | undefined {
    if (result.ok) return undefined;
    const canBeUnfinished = result.errorCode === 'required' || result.errorCode === 'reading_below_previous';
    if (canBeUnfinished && !formState.isSubmitted) return undefined;
    return t(`meter.errors.${result.errorCode}`, { meterDigits: machine.meterDigits });
  }

  function getCaption(): string {
    if (!result.ok || previous === null) return t(`meter.hint.${machine.kind}.${meterName}`);
    return joinCaption(
      t(`meter.delta.${machine.kind}.${meterName}`, { delta: formatNumber(result.delta) }),
      form.getValues('rolloverMeters').includes(meterName) && t('meter.rollover.confirmed'),
    );
  }

  const error = getError();
  return (
    <View style={styles.field}>
      <Row spread style={styles.labels}>
        <AppText variant="lineStrong">{t(`meter.${meterName}`)}</AppText>
        {previous !== null && (
          <AppText variant="caption" tone="secondary">
            {t('meter.previous')} <AppText variant="label">{formatNumber(previous)}</AppText>
          </AppText>
        )}
      </Row>
      <TextField
        ref={ref}
        label={t(`meter.${meterName}`)}
        isLabelHidden
        inputMode="numeric"
        submitBehavior="submit"
        value={value.replace(/\B(?=(\d{3})+$)/g, groupSeparator)}
        onChangeText={changeText}
        error={error}
        style={styles.input}
        {...inputProps}
      />
      {!error && (
        <AppText variant="caption" tone="secondary" align="center">
          {getCaption()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { columnGap: spacing.xs },
  input: {
    minHeight: 58,
    paddingHorizontal: 0,
    fontSize: typography.figure.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
