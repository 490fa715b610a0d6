import { useDeferredValue, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMachineBadge } from './getMachineBadge';
import { getMachineRowContent } from './getMachineRowContent';
import type { MachineSource } from '../../domain/machineSource';
import { usePageLimit } from '../../hooks/usePageLimit';
import { type FieldBinding, useBoundField } from '../ui/FormFields';
import { ListRow } from '../ui/ListRow';
import { PickerField, type PickerProps } from '../ui/PickerField';
import { PickerModal } from '../ui/PickerModal';

/** The field's value is a machine id, or null. An id that `source` does not offer shows as no selection. */
export function FormMachineField<Values extends FieldValues, Output>({
  source,
  isOptional = false,
  ...binding
}: FieldBinding<Values, Output> & { source: MachineSource; isOptional?: boolean }) {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useBoundField(binding);
  const machine = useMemo(() => source.findMachine(value), [source, value]);

  return (
    <PickerField
      ref={ref}
      label={t(isOptional ? 'machine.picker.optionalLabel' : 'machine.picker.label')}
      error={error}
      placeholder={t('machine.picker.placeholder')}
      placeholderIcon="dice-outline"
      selection={machine ? getMachineRowContent(t, machine) : null}
      clearLabel={isOptional ? t('machine.picker.clear') : undefined}
      onChange={onChange}
      renderPicker={(pickerProps) => <MachinePicker source={source} selectedId={value} {...pickerProps} />}
    />
  );
}

function MachinePicker({
  source,
  selectedId,
  onSelect,
  onClose,
}: PickerProps & { source: MachineSource; selectedId: string | null }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const { limit, extendLimit, resetLimit } = usePageLimit();
  const machines = useMemo(() => source.searchMachines(query, limit), [source, query, limit]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    resetLimit();
  }

  return (
    <PickerModal
      title={t(`machine.picker.title.${source.location}`)}
      search={{ label: t('machine.picker.search'), value: searchText, onChangeText: changeSearchText }}
      hasOptions={machines.length > 0 || query !== ''}
      items={machines}
      renderRow={(machine) => (
        <ListRow
          {...getMachineRowContent(t, machine)}
          badge={getMachineBadge(t, machine, 'present')}
          isSelected={machine.id === selectedId}
          onPress={() => onSelect(machine.id)}
        />
      )}
      emptyState={{
        icon: 'dice-outline',
        title: t('machine.picker.empty'),
        message: t(`machine.picker.emptyHint.${source.location}`),
      }}
      onEndReached={() => extendLimit(machines.length)}
      onClose={onClose}
    />
  );
}
