import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field } from './Field';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow, type ListRowContent } from './ListRow';
import { createFieldBoxStyles } from './TextField';
import { Touchable } from './Touchable';
import { useStyles } from '../../hooks/useTheme';

export interface PickerProps {
  onSelect: (id: string) => void;
  onClose: () => void;
}

interface PickerFieldProps {
  ref: Ref<{ focus: () => void }>;
  label: string;
  error?: string;
  placeholder: string;
  placeholderIcon: IconName;
  selection: ListRowContent | null;
  /** Adds a button that clears the selection. */
  clearLabel?: string;
  onChange: (id: string | null) => void;
  /** Returns a PickerModal. It is called only while the picker is open. */
  renderPicker: (props: PickerProps) => ReactNode;
}

/** Shows the item selected from a list that can be long, and opens that list. */
export function PickerField({
  ref,
  label,
  error,
  placeholder,
  placeholderIcon,
  selection,
  clearLabel,
  onChange,
  renderPicker,
}: PickerFieldProps) {
  const boxStyles = useStyles(createFieldBoxStyles);
  const [isOpen, setIsOpen] = useState(false);
  // A form focuses its first invalid field. The keyboard could be covering this one's error.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }), []);

  function selectItem(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  const content = selection ?? {
    title: placeholder,
    leading: <IconTile icon={placeholderIcon} tone="secondary" />,
  };
  const canClear = selection !== null && clearLabel !== undefined;
  return (
    <>
      <Field label={label} error={error}>
        <View style={[boxStyles.box, Boolean(error) && boxStyles.invalidBox]}>
          <Touchable
            label={`${label}: ${content.title}`}
            onPress={() => setIsOpen(true)}
            style={styles.button}
          >
            <ListRow {...content} hasChevron={!canClear} />
          </Touchable>
          {canClear && <IconButton icon="close-circle" label={clearLabel} onPress={() => onChange(null)} />}
        </View>
      </Field>
      {isOpen && renderPicker({ onSelect: selectItem, onClose: () => setIsOpen(false) })}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
