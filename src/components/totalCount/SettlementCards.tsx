import { MachineNets } from './MachineNets';
import { SharesCard } from './SharesCard';
import type { Statement } from '../../domain/statement';
import type { VisitSnapshot } from '../../domain/visit/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import {
  type FormatContext,
  formatGroup,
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
  const { grossLines, groups, net, tax, share, totals } = statement;

  return (
    <>
      {groups.map((group, index) => (
        <StatementCard key={index} {...formatGroup(context, group)}>
          <MachineNets net={group.net} context={context} />
        </StatementCard>
      ))}
      {groups.length > 0 && <SectionHeader title={context.t('statement.allMachines')} />}
      <Card>
        <StatementRows rows={grossLines.map((line) => formatLine(context, line))} />
        {groups.length === 0 && net.items.length > 0 && (
          <>
            <Divider />
            <MachineNets net={net} context={context} />
          </>
        )}
        <Divider />
        <StatementRows rows={[formatTotal(context, net), ...formatSections(context, [tax])]} />
      </Card>
      <SharesCard venueShareLabel={formatLine(context, share.items[0]).label} totals={totals} />
    </>
  );
}
