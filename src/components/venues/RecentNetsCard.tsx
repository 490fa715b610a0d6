import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetsChart } from './NetsChart';
import { sumBy } from '../../domain/money';
import type { RecentNet } from '../../domain/venue';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Card, CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

export function RecentNetsCard({ nets }: { nets: RecentNet[] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const latestNet = nets.at(-1);
  if (!latestNet) {
    return (
      <CardList>
        <ListRow
          title={t('venues.nets.none')}
          subtitle={t('venues.nets.noneHint')}
          leading={<IconTile icon="stats-chart" tone="secondary" />}
        />
      </CardList>
    );
  }

  // A chart of one bar compares nothing.
  if (nets.length === 1) {
    return (
      <CardList>
        <ListRow
          title={t('venues.nets.title', { count: 1 })}
          subtitle={formatDate(latestNet.closedAt, 'date')}
          leading={<IconTile icon="stats-chart" />}
          value={{ text: formatMoney(latestNet.netCents) }}
        />
      </CardList>
    );
  }

  const averageCents = Math.round(sumBy(nets, ({ netCents }) => netCents) / nets.length);
  const entries = nets.map(
    ({ closedAt, netCents }) => `${formatDate(closedAt, 'day')} ${formatMoney(netCents)}`,
  );
  return (
    <Card>
      <Row spread>
        <AppText role="heading" variant="section" tone="secondary">
          {t('venues.nets.title', { count: nets.length })}
        </AppText>
        <CaptionAmount label={t('venues.nets.average')} cents={averageCents} />
      </Row>
      <View accessible role="img" aria-label={t('venues.nets.summary', { entries: entries.join('; ') })}>
        <NetsChart nets={nets} />
      </View>
      <CaptionAmount
        label={t('venues.nets.latest', { date: formatDate(latestNet.closedAt, 'day') })}
        cents={latestNet.netCents}
      />
    </Card>
  );
}

function CaptionAmount({ label, cents }: { label: string; cents: number }) {
  const { formatMoney } = useFormatter();
  return (
    <AppText variant="caption" tone="secondary" align="right">
      {label} <AppText variant="label">{formatMoney(cents)}</AppText>
    </AppText>
  );
}
