import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
