import { SharesCard } from './SharesCard';
import type { Statement } from '../../domain/statement';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import {
  type FormatContext,
  formatGroup,
  formatItems,
  formatLine,
  formatSections,
  formatTotal,
} from '../../services/receipt/statementRows';
import { StatementCard, StatementRows } from '../statement/StatementRows';
import { Card, Divider } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

/** The figures from the meters to the amount due. */
export function SettlementCards({ statement, snapshot }: { statement: Statement; snapshot: VisitSnapshot }) {
  const context = useFormatContext(snapshot);
  const { hasProfitSharing, share, due, memoLines } = statement;

  return (
    <>
      {hasProfitSharing && <ProfitSharingCards statement={statement} context={context} />}
      <Card>
        {hasProfitSharing && <StatementRows rows={[formatLine(context, share.total)]} />}
        <StatementRows rows={formatSections(context, [due])} />
        {memoLines.length > 0 && <Divider />}
        <StatementRows rows={memoLines.map((line) => formatLine(context, line))} />
      </Card>
    </>
  );
}

function ProfitSharingCards({ statement, context }: { statement: Statement; context: FormatContext }) {
  const { grossLines, net, tax, share, totals } = statement;
  const groups = statement.groups.map((group) => formatGroup(context, group));
  const machineRows = groups.length > 0 ? [] : formatItems(context, net);

  return (
    <>
      {groups.map((group) => (
        <StatementCard key={group.title} {...group} />
      ))}
      {groups.length > 0 && <SectionHeader title={context.t('statement.allMachines')} />}
      <Card>
        <StatementRows rows={grossLines.map((line) => formatLine(context, line))} />
        {machineRows.length > 0 && <Divider />}
        <StatementRows rows={machineRows} />
        <Divider />
        <StatementRows rows={[formatTotal(context, net), ...formatSections(context, [tax])]} />
      </Card>
      <SharesCard venueShareLabel={formatLine(context, share.items[0]).label} totals={totals} />
    </>
  );
}
