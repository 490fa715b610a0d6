import { BalanceStats } from './BalanceStats';
import { StatementCard, StatementRows } from './StatementRows';
import { omitZeroItems, type Statement } from '../../domain/statement';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import {
  formatGroupSummaries,
  formatItems,
  formatLine,
  formatSections,
} from '../../services/receipt/statementRows';
import { Card, Divider } from '../ui/Card';

/** The settlement as the manager sees it, without the operator's own costs. */
export function StatementSummary({ statement, snapshot }: { statement: Statement; snapshot: VisitSnapshot }) {
  const context = useFormatContext(snapshot);
  const { hasProfitSharing, net, tax, share, due, balance, totals } = statement;

  return (
    <>
      <Card>
        <BalanceStats
          paidCents={totals.paidCents}
          debtCents={balance.total.cents}
          currency={snapshot.company.currency}
        />
        <Divider />
        {hasProfitSharing && (
          <StatementRows
            rows={[
              formatLine(context, net.total),
              ...formatItems(context, tax),
              ...formatItems(context, share),
            ]}
          />
        )}
        <StatementRows rows={formatSections(context, [omitZeroItems(due)])} />
        <Divider />
        <StatementRows rows={formatSections(context, [balance])} />
      </Card>
      {formatGroupSummaries(context, statement.groups).map((table, index) => (
        <StatementCard key={index} {...table} />
      ))}
    </>
  );
}
