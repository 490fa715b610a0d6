import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ErrorToastContext } from '../../hooks/useErrorToast';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { Banner } from '../ui/Banner';

const TOAST_DURATION_MS = 8000;

export function ErrorToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ErrorToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
          <Banner
            tone="danger"
            icon="alert-circle"
            message={message}
            trailingIcon="close"
            onPress={() => setMessage(null)}
          />
        </View>
      )}
    </ErrorToastContext>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
  });
