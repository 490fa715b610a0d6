import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { type Settings, THEME_MODES } from '../../store/settingsStore';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { ChipGroup, type ChipGroupProps } from '../ui/ChipGroup';

interface DisplayCardProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function DisplayCard({ settings, onChange }: DisplayCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <TitledChipGroup
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={(language) => onChange({ language })}
      />
      <Divider />
      <TitledChipGroup
        label={t('settings.theme')}
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.themeMode.${value}`) }))}
        value={settings.themeMode}
        onChange={(themeMode) => onChange({ themeMode })}
      />
    </Card>
  );
}

function TitledChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  return (
    <View>
      <AppText variant="row">{props.label}</AppText>
      <ChipGroup {...props} />
    </View>
  );
}
