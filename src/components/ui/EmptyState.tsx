import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { spacing, type Tone } from '../../theme';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** A centred card that explains a state. `children` are its actions. */
export function EmptyState({ icon, tone, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.md },
  text: { gap: 6, marginBottom: spacing.xs },
});
