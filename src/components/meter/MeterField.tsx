import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeterName } from '../../domain/meter';
import type { Machine } from '../../domain/types';
import {
  findFieldError,
  type MeterFieldErrorCode,
  type MeterFieldName,
} from '../../domain/visit/meterFields';
import type { MeterFormValues } from '../../domain/visit/meterForm';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

/** More digits can clear these errors, so they show only after Save. */
const DEFERRED_ERROR_CODES: MeterFieldErrorCode[] = ['required', 'reading_below_previous', 'belowInitial'];

export type MeterForm = UseFormReturn<MeterFormValues, unknown, unknown>;

/** What all the meter fields of one form share. */
export interface MeterFieldBinding {
  form: MeterForm;
  machine: Machine;
  values: MeterFormValues;
  onFieldFocus: (name: MeterFieldName) => void;
  onSubmit: () => void;
}

interface MeterFieldProps extends MeterFieldBinding {
  name: MeterFieldName;
  meterName: MeterName;
  /** For screen readers. The visible label is the meter's name. */
  label: string;
  previous: number | null;
  caption?: string;
  autoFocus: boolean;
  selectTextOnFocus?: boolean;
}

export function MeterField({
  form,
  machine,
  values,
  name,
  meterName,
  previous,
  caption,
  onFieldFocus,
  onSubmit,
  ...inputProps
}: MeterFieldProps) {
  const { t } = useTranslation();
  const { formatNumber, groupSeparator } = useFormatter();
  const {
    field: { ref, value, onChange },
    formState,
  } = useController({ control: form.control, name });
  // A reset's fields can appear after a refused save, and must not start with an error.
  const [submitCountAtMount] = useState(formState.submitCount);
  const wasSubmitted = formState.submitCount > submitCountAtMount;

  function changeText(text: string): void {
    // A rollover is confirmed for one value, so an edit asks again.
    form.setValue(
      'rolloverMeters',
      form.getValues('rolloverMeters').filter((confirmedName) => confirmedName !== name),
    );
    onChange(text.replaceAll(groupSeparator, '').trim());
  }

  function getError(): string | undefined {
    const errorCode = findFieldError(machine, values, name);
    if (!errorCode || (DEFERRED_ERROR_CODES.includes(errorCode) && !wasSubmitted)) return undefined;
    return t(`meter.errors.${errorCode}`, { meterDigits: machine.meterDigits });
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
        isLabelHidden
        inputMode="numeric"
        submitBehavior="submit"
        value={value.replace(/\B(?=(\d{3})+$)/g, groupSeparator)}
        onChangeText={changeText}
        onFocus={() => onFieldFocus(name)}
        onSubmitEditing={() => onSubmit()}
        error={error}
        style={styles.input}
        {...inputProps}
      />
      {caption && !error ? (
        <AppText variant="caption" tone="secondary" align="center">
          {caption}
        </AppText>
      ) : null}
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
