import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/ui/Banner';
import { CardList } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SectionHeader } from '../../components/ui/SectionHeader';

const SECTIONS = [
  {
    name: 'recorded',
    topics: [
      { name: 'location', icon: 'location', tone: 'success' },
      { name: 'identity', icon: 'person', tone: 'primary' },
      { name: 'deviceId', icon: 'phone-portrait', tone: 'secondary' },
      { name: 'photos', icon: 'camera', tone: 'warning' },
      { name: 'signature', icon: 'create', tone: 'accent' },
    ],
  },
  {
    name: 'storage',
    topics: [
      { name: 'phone', icon: 'lock-closed', tone: 'primary' },
      { name: 'office', icon: 'business', tone: 'accent' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <ScreenBody>
        <Banner tone="accent" icon="shield-checkmark" message={t('privacy.summary')} />
        {SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionHeader title={t(`privacy.section.${section.name}`)} />
            <CardList>
              {section.topics.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  title={t(`privacy.${name}.title`)}
                  subtitle={t(`privacy.${name}.text`)}
                  leading={
                    <View style={styles.tile}>
                      <IconTile icon={icon} tone={tone} />
                    </View>
                  }
                />
              ))}
            </CardList>
          </Fragment>
        ))}
        <View style={{ height: insets.bottom }} />
      </ScreenBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', marginTop: 2 },
});
