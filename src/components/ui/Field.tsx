import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { InlineAlert } from './InlineAlert';

/** A control with its label above and its error below. */
export function Field({ label, error, children }: PropsWithChildren<{ label?: string; error?: string }>) {
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <InlineAlert tone="danger" message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
