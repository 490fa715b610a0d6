import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useGoBack } from '../../hooks/useGoBack';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, spacing } from '../../theme';

/** A longer title takes a smaller font, so that it fits a narrow phone's header. */
const MAX_HEADING_LENGTH = 32;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Goes at the end of the header. */
  trailing?: ReactNode;
}

/** The background, below the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

/** The root of a tab, with a large title. */
export function TabScreen({ title, subtitle, trailing, children }: PropsWithChildren<ScreenProps>) {
  const styles = useStyles(createStyles);
  return (
    <Screen>
      <View style={[styles.header, styles.tabHeader]}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
        </View>
        {trailing}
      </View>
      {children}
    </Screen>
  );
}

/** A pushed screen, with a back button. */
export function StackScreen(props: PropsWithChildren<ScreenProps>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <HeaderScreen
      leading={
        <IconButton
          icon="chevron-back"
          iconSize={26}
          tone="primary"
          label={t('common.back')}
          onPress={goBack}
        />
      }
      {...props}
    />
  );
}

/** A screen that covers another, with a close button. */
export function ModalScreen({ onClose, ...props }: PropsWithChildren<ScreenProps & { onClose: () => void }>) {
  const { t } = useTranslation();
  return (
    <HeaderScreen
      leading={
        <IconButton icon="close" iconSize={26} tone="primary" label={t('common.close')} onPress={onClose} />
      }
      {...props}
    />
  );
}

function HeaderScreen({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: PropsWithChildren<ScreenProps & { leading: ReactNode }>) {
  const styles = useStyles(createStyles);
  return (
    <Screen>
      <View style={[styles.header, styles.stackHeader]}>
        {leading}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={title.length > MAX_HEADING_LENGTH ? 'lineStrong' : 'heading'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Screen>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    tabHeader: {
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    stackHeader: {
      padding: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titles: { flex: 1, marginRight: spacing.xs },
  });
