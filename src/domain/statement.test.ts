import { sumBy } from './money';
import { buildStatement } from './statement';
import { assertSettlementProperty } from '../../dev/testing/arbitraries';
import { buildTestReading, buildTestSubmission } from '../../dev/testing/submissions';
import cases from '../../testdata/settlement-cases.json';

const sumLines = (lines) => sumBy(lines, ({ cents }) => cents);

function expectRunningTotals(sections) {
  let expectedCents = 0;
  for (const { items, total } of sections) {
    expectedCents += sumLines(items);
    expect(total.cents).toBe(expectedCents);
  }
}

test('each total is the sum of all items above it', () => {
  assertSettlementProperty((input) => {
    const { net, tax, share, due, balance } = buildStatement(input);

    expectRunningTotals([net, tax, share, due, balance]);
  });
});

test('each total of a group is the sum of the items above it', () => {
  assertSettlementProperty((input) => {
    for (const { net, tax, share } of buildStatement(input).groups) expectRunningTotals([net, tax, share]);
  });
});

test.each(['net', 'tax', 'share'])('the groups sum to the %s section of all machines', (sectionName) => {
  assertSettlementProperty((input) => {
    const statement = buildStatement(input);
    if (statement.groups.length === 0) return;

    expect(sumLines(statement.groups.map((group) => group[sectionName].total))).toBe(
      statement[sectionName].total.cents,
    );
  });
});

test('gross in and gross out sum to the total net', () => {
  assertSettlementProperty((input) => {
    const { grossLines, net } = buildStatement(input);

    expect(sumLines(grossLines)).toBe(net.total.cents);
  });
});

test.each(cases.filter((testCase) => testCase.expectedTotals))(
  'the items sum to the amount due: $name',
  ({ input, expectedTotals }) => {
    const { net, tax, share, due } = buildStatement(input);

    expect(sumLines([net, tax, share, due].flatMap(({ items }) => items))).toBe(
      expectedTotals.amountDueCents,
    );
  },
);

describe('a slot beside a change machine with its own terms', () => {
  function buildStatementWithChangeMachine(meters) {
    const ownTerms = { machineId: 'M002', machineKind: 'changeMachine', taxRatePct: 0, managerSharePct: 0 };
    const readings = [
      buildTestReading({ ...ownTerms, prevIn: 0, prevOut: 0, ...meters }),
      buildTestReading(),
    ];
    return buildStatement(buildTestSubmission({ userId: 'U1', taxRatePct: 20, readings }));
  }

  test("is one table with the slot's tax rate while the change machine balances", () => {
    const statement = buildStatementWithChangeMachine({ in: 500, out: 500 });

    expect(statement).toMatchObject({ groups: [], tax: { items: [{ percent: 20 }] } });
  });

  test('is two groups when the change machine has a difference', () => {
    expect(buildStatementWithChangeMachine({ in: 500, out: 490 }).groups).toHaveLength(2);
  });
});
