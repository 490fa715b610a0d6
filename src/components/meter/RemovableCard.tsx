import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface RemovableCardProps {
  icon: IconName;
  title: string;
  removeLabel: string;
  onRemove: () => void;
}

/** An optional part of a form. */
export function RemovableCard({
  icon,
  title,
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<RemovableCardProps>) {
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Icon name={icon} tone="primary" />
        <AppText role="heading" variant="row" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="trash-outline" label={removeLabel} onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.xs },
  header: { columnGap: spacing.sm, marginRight: -spacing.sm, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
