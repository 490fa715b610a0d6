import { useFormatContext } from '../../hooks/useFormatContext';
import type { Receipt } from '../../services/receipt/loading';
import { formatVoidNotice } from '../../services/receipt/venueCopy';
import { StatementSummary } from '../statement/StatementSummary';
import { Banner } from '../ui/Banner';

export function ReceiptSummary({ receipt: { visit, statement } }: { receipt: Receipt }) {
  const voidNotice = formatVoidNotice(useFormatContext(visit.snapshot), visit);
  return (
    <>
      {voidNotice && <Banner tone="danger" icon="alert-circle" {...voidNotice} />}
      <StatementSummary statement={statement} snapshot={visit.snapshot} />
    </>
  );
}
