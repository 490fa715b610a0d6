import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorSchemeContext } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenBody';

interface MediaScreenProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
}

/** The frame around a picture that fills the screen. It is dark in both themes. */
export function MediaScreen({ title, footer, onClose, children }: PropsWithChildren<MediaScreenProps>) {
  const { t } = useTranslation();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen>
        <View style={styles.header}>
          <IconButton icon="close" iconSize={28} tone="text" label={t('common.close')} onPress={onClose} />
          <AppText role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
        <ScreenFooter>{footer}</ScreenFooter>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginRight: sizes.touchTarget },
  content: { flex: 1, overflow: 'hidden' },
});
