import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A control with its label above and its error below. */
export function Field({ label, error, children }: PropsWithChildren<{ label?: string; error?: string }>) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" tone="danger" size={17} />
          <AppText variant="caption" tone="danger">
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
});
