import { useDeferredValue, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMachineBadge } from './getMachineBadge';
import { getMachineRowContent } from './getMachineRowContent';
import { createMachineSearch } from '../../domain/machineSearch';
import type { Machine } from '../../domain/types';
import { type FieldBinding, useBoundField } from '../ui/FormFields';
import { ListRow } from '../ui/ListRow';
import { PickerField, type PickerProps } from '../ui/PickerField';
import { PickerModal } from '../ui/PickerModal';

interface MachineOptions {
  machines: Machine[];
  /** Where `machines` are. It selects the picker's title and empty state. */
  location: 'venue' | 'warehouse';
}

/** The field's value is a machine id, or null. An id that is not in `machines` shows as no selection. */
export function FormMachineField<Values extends FieldValues, Output>({
  machines,
  location,
  isOptional = false,
  ...binding
}: FieldBinding<Values, Output> & MachineOptions & { isOptional?: boolean }) {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useBoundField(binding);
  const machine = machines.find(({ id }) => id === value);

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
      renderPicker={(pickerProps) => (
        <MachinePicker machines={machines} location={location} selectedId={value} {...pickerProps} />
      )}
    />
  );
}

function MachinePicker({
  machines,
  location,
  selectedId,
  onSelect,
  onClose,
}: MachineOptions & PickerProps & { selectedId: string | null }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const searchMachines = useMemo(() => createMachineSearch(machines), [machines]);
  const matchingMachines = useMemo(() => searchMachines(query), [searchMachines, query]);

  return (
    <PickerModal
      title={t(`machine.picker.title.${location}`)}
      search={{ label: t('machine.picker.search'), value: searchText, onChangeText: setSearchText }}
      hasOptions={machines.length > 0}
      items={matchingMachines}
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
        message: t(`machine.picker.emptyHint.${location}`),
      }}
      onClose={onClose}
    />
  );
}
