import { findReceipt } from './loading';
import { shareReceiptPdf, shareReceiptText } from './sharing';
import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import { createTestPhoto } from '../../../dev/testing/photos';
import {
  closeTestVisit,
  createCashVisitAt,
  createClosedVisit,
  createOpenVisit,
  markVisitVoided,
  saveTestReading,
} from '../../../dev/testing/visits';
import { createI18n } from '../../i18n';
import { getFormatter } from '../../i18n/formatter';
import { saveRecord } from '../visit/editing';
import { startVisit } from '../visit/opening';

/** Returns the shared `text`, and the PDF's `html` and `fileName`. */
async function shareBothFormats({ device, runtime }, visitId, language = 'en') {
  const receipt = findReceipt(runtime, visitId);
  const context = {
    t: createI18n(language).t,
    formatter: getFormatter(language, 'EUR'),
    machines: receipt.visit.snapshot.machines,
  };
  await shareReceiptText(runtime, context, receipt);
  await shareReceiptPdf(runtime, context, receipt);
  return Object.assign({}, ...device.sharedItems);
}

describe('contract terms', () => {
  test('tax on the amount played, collected by the operator', async () => {
    const phone = await createOfflinePhone({
      venues: [
        buildVenue({ taxRatePct: 24.8, managerSharePct: 50, taxBasis: 'grossIn', taxRemitter: 'operator' }),
      ],
      machines: [buildMachine({ lastIn: 0, lastOut: 0 })],
    });

    const { text } = await shareBothFormats(
      phone,
      createClosedVisit(phone.runtime, { in: 10000, out: 6500 }),
    );

    expect(text).toContain(
      [
        'Total net: €3,500.00',
        'Tax 24.8%: −€2,480.00 (On €10,000.00 played)',
        'Taxable net: €1,020.00',
        'Venue share 50%: −€510.00',
        'Operator share: €510.00',
        'Tax collected by the operator: +€2,480.00',
        'Amount due: €2,990.00',
      ].join('\n'),
    );
  });

  test('a machine with its own terms has its own group', async () => {
    const phone = await createOfflinePhone({
      machines: [
        buildMachine(),
        buildMachine({ id: 'M002', code: 'VL-003', taxRatePct: 10, managerSharePct: 30 }),
      ],
    });
    createOpenVisit(phone.runtime, { machineId: 'M001' });

    const { text } = await shareBothFormats(phone, createClosedVisit(phone.runtime, { machineId: 'M002' }));

    expect(text).toContain('TAX 10% · VENUE SHARE 30%\nNet: €1,000.00 (VL-003)\nTax 10%: −€100.00');
    expect(text).toContain('Total net: €2,000.00\nTax: −€300.00');
  });

  test('a balanced change machine has no group beside two others', async () => {
    const phone = await createOfflinePhone({
      machines: [
        buildMachine(),
        buildMachine({ id: 'M002', taxRatePct: 10 }),
        buildMachine({ id: 'M003', kind: 'changeMachine', taxRatePct: 0, lastIn: 0, lastOut: 0 }),
      ],
    });
    createOpenVisit(phone.runtime, { machineId: 'M001' });
    createOpenVisit(phone.runtime, { machineId: 'M002' });
    const visitId = createClosedVisit(phone.runtime, { machineId: 'M003', in: 500, out: 500 });

    const { text } = await shareBothFormats(phone, visitId);

    expect(text.match(/^TAX \d+%/gm)).toEqual(['TAX 20%', 'TAX 10%']);
  });

  test('only a refill that the venue funded is deducted', async () => {
    const phone = await createOfflinePhone();
    const visitId = createOpenVisit(phone.runtime);
    for (const [fundingSource, amountCents] of Object.entries({ venue: 15000, operator: 5000 })) {
      saveRecord(phone.runtime, visitId, 'cashOps', {
        id: fundingSource,
        type: 'refill',
        fundingSource,
        amountCents,
      });
    }
    closeTestVisit(phone.runtime, visitId);

    const { text } = await shareBothFormats(phone, visitId);

    expect(text).toContain('Refills: −€150.00 (Funded by the venue)\nAmount due: €250.00');
    expect(text).toContain('Refills funded by the operator (not deducted): €50.00');
  });

  test('a negative net and a previous credit are due to the venue', async () => {
    const phone = await createOfflinePhone({ venues: [buildVenue({ residualDebtCents: -5000 })] });

    const { text } = await shareBothFormats(phone, createClosedVisit(phone.runtime, { in: 1000, out: 500 }));

    expect(text).toContain(
      [
        'Total net: −€100.00',
        'Tax 20%: +€20.00',
        'Taxable net: −€80.00',
        'Venue share 50%: +€40.00',
        'Operator share: −€40.00',
        'Previous credit: −€50.00',
        'Amount due (to the venue): −€90.00',
      ].join('\n'),
    );
  });
});

test.each([
  ['an ordinary reading', { lastIn: 1000 }, { in: 2500 }, 'In: 1,000 → 2,500 (€1,500.00)'],
  ['a baseline', { lastIn: null, lastOut: null }, {}, 'First reading'],
  ['a rollover', { lastIn: 99_999_900 }, { rolloverMeters: ['in'] }, 'Meter rolled over'],
  [
    'a reset',
    {},
    { meterReset: { finalIn: 1200, finalOut: 450, initialIn: 0, initialOut: 0 } },
    'ended at 1,200 / 450 and restarted from 0 / 0\nIn: (1,200 − 1,000) + (2,500 − 0) = 2,700',
  ],
])('describes %s', async (_, machine, entry, expectedText) => {
  const phone = await createOfflinePhone({ machines: [buildMachine(machine)] });

  const { text } = await shareBothFormats(phone, createClosedVisit(phone.runtime, entry));

  expect(text).toContain(expectedText);
});

test('later master data does not change a receipt', async () => {
  const phone = await createOfflinePhone();
  const visitId = createClosedVisit(phone.runtime);
  const expectedContent = await shareBothFormats(phone, visitId);

  storeMasterRows(phone.runtime, {
    venues: [buildVenue({ name: 'Renamed', managerSharePct: 60 })],
    machines: [buildMachine({ code: 'SL-999', lastIn: 2500 })],
  });

  expect(await shareBothFormats(phone, visitId)).toEqual(expectedContent);
});

test('leaves out expenses, their photos and notes', async () => {
  const phone = await createOfflinePhone();
  const visitId = createOpenVisit(phone.runtime, { note: 'Seal looks forced' });
  const photoId = await createTestPhoto(phone.runtime);
  saveRecord(phone.runtime, visitId, 'cashOps', { id: 'E1', type: 'expense', amountCents: 1857, photoId });
  closeTestVisit(phone.runtime, visitId);

  const { text, html } = await shareBothFormats(phone, visitId);

  expect(text + html).not.toMatch(/Expense|18\.57|<img|Seal looks forced/);
});

test.each(['text', 'html'])('the %s of a voided visit gives the reason', async (format) => {
  const phone = await createOfflinePhone();
  const visitId = createClosedVisit(phone.runtime);
  markVisitVoided(phone.runtime, visitId, { reason: 'Wrong venue' });

  const content = await shareBothFormats(phone, visitId);

  expect(content[format]).toMatch(/Voided by the office.*Wrong venue/is);
});

describe('PDF', () => {
  test('escapes the text that users wrote', async () => {
    const userText = '<b>Bar & "Co"</b>';
    const phone = await createOfflinePhone({
      venues: [buildVenue({ name: userText, town: userText, managerName: userText })],
      machines: [buildMachine({ code: userText, serial: userText })],
    });
    const visitId = createOpenVisit(phone.runtime, { photoId: await createTestPhoto(phone.runtime) });
    closeTestVisit(phone.runtime, visitId, {
      payments: [{ id: 'P1', method: 'cheque', amountCents: 100, reference: userText }],
      newResidualDebtCents: 1,
      debtAdjustmentReason: userText,
    });

    const { html } = await shareBothFormats(phone, visitId);

    expect(html).toContain('&#60;b&#62;Bar &#38; &#34;Co&#34;&#60;/b&#62;');
    expect(html).not.toContain('<b>');
  });

  test.each([
    ['en', 'Caffè del Porto', 'receipt-07-000001_r1_2027-01-12_caffe-del-porto.pdf'],
    ['it', 'Bar 24/7', 'ricevuta-07-000001_r1_2027-01-12_bar-24-7.pdf'],
    ['en', '金龙', 'receipt-07-000001_r1_2027-01-12.pdf'],
  ])('in %s, the file of %j is named %s', async (language, name, expectedFileName) => {
    const phone = await createOfflinePhone({ venues: [buildVenue({ name })] });

    const { fileName } = await shareBothFormats(
      phone,
      createCashVisitAt(phone, '2027-01-12T10:42'),
      language,
    );

    expect(fileName).toBe(expectedFileName);
  });

  test('embeds a meter photo with the code of its machine', async () => {
    const phone = await createOfflinePhone();
    const visitId = createClosedVisit(phone.runtime, { photoId: await createTestPhoto(phone.runtime) });

    const { html } = await shareBothFormats(phone, visitId);

    expect(html).toMatch(/<img src="data:image\/jpeg;base64,[^>]+><figcaption>SL-001</);
  });

  test('omits a photo whose file is gone', async () => {
    const phone = await createOfflinePhone();
    const visitId = createClosedVisit(phone.runtime, { photoId: 'missing-photo' });

    const { html } = await shareBothFormats(phone, visitId);

    expect(html).not.toContain('<img');
  });

  test('splits 40 readings into three tables, each with a header', async () => {
    const machines = Array.from({ length: 40 }, (_, index) =>
      buildMachine({ id: `M${index}`, code: `SL-${index}` }),
    );
    const phone = await createOfflinePhone({ machines });
    const visitId = startVisit(phone.runtime, 'V001');
    machines.forEach(({ id }) => saveTestReading(phone.runtime, visitId, { machineId: id }));
    closeTestVisit(phone.runtime, visitId);

    const { html } = await shareBothFormats(phone, visitId);

    expect(html.match(/<thead>/g)).toHaveLength(3);
    expect(html.match(/SL-\d+/g)).toEqual(machines.map(({ code }) => code));
  });
});

test.each(['text', 'html'])('the %s of a service stop names it and has no profit sharing', async (format) => {
  const phone = await createOfflinePhone();
  const visitId = startVisit(phone.runtime, 'V001', 'service');
  closeTestVisit(phone.runtime, visitId);

  const content = (await shareBothFormats(phone, visitId))[format];

  expect(content).toContain('Service stop');
  expect(content).not.toMatch(/Gross in|Total net|Venue share|Readings/);
});

test("the PDF draws the manager's signature, and the text mentions it", async () => {
  const phone = await createOfflinePhone();
  const visitId = createOpenVisit(phone.runtime);
  closeTestVisit(phone.runtime, visitId, { signatureSvgPath: 'M10 20L300 150' });

  const { html, text } = await shareBothFormats(phone, visitId);

  expect(html).toContain('<svg viewBox="0 0 600 300"><path d="M10 20L300 150"/></svg>');
  expect(text).toContain('Signed by the manager');
});
