import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { spacing } from '../../theme';

/** `children` go at the end of the line. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row spread style={styles.header}>
      <AppText role="heading" variant="section" tone="secondary">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
