import type { Database } from '../../adapters/types';

interface ReceiptCounter {
  series: string;
  sequence: number;
}

/** The sequence continues when the series changes. */
export function saveReceiptSeries(db: Database, companyId: string, series: string): void {
  db.runSync(
    `INSERT INTO receipt_counters (company_id, series, last_sequence) VALUES (?, ?, 0)
     ON CONFLICT (company_id) DO UPDATE SET series = excluded.series`,
    [companyId, series],
  );
}

/** Call it in the transaction that closes the visit, so that a failure leaves no gap. */
export function incrementReceiptCounter(db: Database, companyId: string): ReceiptCounter {
  db.runSync('UPDATE receipt_counters SET last_sequence = last_sequence + 1 WHERE company_id = ?', [
    companyId,
  ]);
  const counter = db.getFirstSync<ReceiptCounter>(
    'SELECT series, last_sequence AS sequence FROM receipt_counters WHERE company_id = ?',
    [companyId],
  );
  if (!counter) throw new Error(`companyId=${companyId} has no receipt series`);
  return counter;
}
