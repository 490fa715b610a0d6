// Controls bound to a react-hook-form field. Its error message is a translation key under `validation`.
import type { ParseKeys } from 'i18next';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { CardList } from './Card';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { Field } from './Field';
import { SwitchRow } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { typography } from '../../theme';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type FormTextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & TextFieldProps;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useBoundField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...textFieldProps}
    />
  );
}

export function FormNoteField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  return (
    <FormTextField
      multiline
      maxLength={MAX_NOTE_LENGTH}
      textAlignVertical="top"
      style={styles.note}
      {...props}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>({
  size = 'regular',
  ...props
}: FormTextFieldProps<Values, Output> & { size?: 'regular' | 'large' }) {
  const inputProps = useAmountInputProps(size);
  return <FormTextField {...inputProps} {...props} style={[inputProps.style, props.style]} />;
}

/** The props that make a TextField an amount field. */
export function useAmountInputProps(size: 'regular' | 'large') {
  const { currencySymbol, formatAmountInput } = useFormatter();
  return {
    inputMode: 'decimal' as const,
    placeholder: formatAmountInput(0),
    leading: (
      <AppText variant={size === 'large' ? 'figure' : 'row'} tone="secondary">
        {currencySymbol}
      </AppText>
    ),
    style: [styles.amount, size === 'large' && styles.largeAmount],
  };
}

interface FormChipFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Pick<ChipGroupProps<string>, 'label' | 'options'> {
  /** Called after the field's value is set. */
  onSelect?: (value: string) => void;
}

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  onSelect,
}: FormChipFieldProps<Values, Output>) {
  const { value, onChange, error } = useBoundField({ control, name });

  function selectOption(optionValue: string): void {
    onChange(optionValue);
    onSelect?.(optionValue);
  }

  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={selectOption} />
    </Field>
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  label,
  description,
  ...binding
}: FieldBinding<Values, Output> & { label: string; description: string }) {
  const { value, onChange } = useBoundField(binding);
  return (
    <CardList>
      <SwitchRow title={label} subtitle={description} value={value} onChange={onChange} />
    </CardList>
  );
}

export function useBoundField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const errorKey = fieldState.error?.message;
  return { ...field, error: errorKey && t(`validation.${errorKey}` as ParseKeys) };
}

const styles = StyleSheet.create({
  note: { maxHeight: 140 },
  amount: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  largeAmount: { fontSize: typography.figure.fontSize, minHeight: 58 },
});
