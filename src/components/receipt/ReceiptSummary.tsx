import { omitZeroItems } from '../../domain/statement';
import { useFormatContext } from '../../hooks/useFormatContext';
import type { Receipt } from '../../services/receipt/loading';
import {
  formatGroupSummary,
  formatItems,
  formatLine,
  formatSections,
} from '../../services/receipt/statementRows';
import { formatVoidNotice } from '../../services/receipt/venueCopy';
import { BalanceStats } from '../statement/BalanceStats';
import { StatementCard, StatementRows } from '../statement/StatementRows';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';

export function ReceiptSummary({ receipt: { visit, statement } }: { receipt: Receipt }) {
  const context = useFormatContext(visit.snapshot);
  const { net, tax, share, due, balance, totals } = statement;
  const voidNotice = formatVoidNotice(context, visit);

  return (
    <>
      {voidNotice && <Banner tone="danger" icon="alert-circle" {...voidNotice} />}
      <Card>
        <BalanceStats
          paidCents={totals.paidCents}
          debtCents={balance.total.cents}
          currency={visit.snapshot.company.currency}
        />
        <Divider />
        <StatementRows
          rows={[
            formatLine(context, net.total),
            ...formatItems(context, tax),
            ...formatItems(context, share),
            ...formatSections(context, [omitZeroItems(due)]),
          ]}
        />
        <Divider />
        <StatementRows rows={formatSections(context, [balance])} />
      </Card>
      {statement.groups.map((group, index) => (
        <StatementCard key={index} {...formatGroupSummary(context, group)} />
      ))}
    </>
  );
}
