// Prints the warning rates in percent, as a Markdown table.
import { MACHINE_KINDS, measureWarningRates, SCENARIOS } from './rates';

const SEED = 20_270_112;
const TRIAL_COUNT = 2000;

const rows = MACHINE_KINDS.flatMap((kind) =>
  Object.entries(SCENARIOS).map(([interval, scenario]) => ({
    kind,
    interval,
    ...measureWarningRates({ ...scenario, kind }, SEED, TRIAL_COUNT),
  })),
);
const columns = Object.keys(rows[0]!);
const formatCell = (cell: string | number) => (typeof cell === 'number' ? cell.toFixed(1) : cell);
for (const cells of [columns, columns.map(() => '---'), ...rows.map((row) => Object.values(row))]) {
  console.log(`| ${cells.map(formatCell).join(' | ')} |`);
}
