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
          title={t('route.nets.none')}
          subtitle={t('route.nets.noneHint')}
          leading={<IconTile icon="stats-chart" tone="secondary" />}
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
          {t('route.nets.title', { count: nets.length })}
        </AppText>
        {nets.length > 1 && <CaptionAmount label={t('route.nets.average')} cents={averageCents} />}
      </Row>
      <View accessible role="img" aria-label={t('route.nets.summary', { entries: entries.join('; ') })}>
        <NetsChart nets={nets} />
      </View>
      <CaptionAmount
        label={t('route.nets.latest', { date: formatDate(latestNet.closedAt, 'day') })}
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
