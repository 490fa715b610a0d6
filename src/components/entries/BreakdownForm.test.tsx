import { screen } from '@testing-library/react-native';

import { buildMachine } from '../../../dev/testing/builders';
import { closeAndGetSubmission, renderEntryForm, selectMachine } from '../../../dev/testing/entries';
import { enterText, pressButton, selectOption, toggleSwitch } from '../../../dev/testing/screens';
import { closeTestVisit, saveTestReading } from '../../../dev/testing/visits';
import { listVenueMachines } from '../../services/currentMasterData';

function buildFault(overrides) {
  return {
    id: 'jam',
    description: 'Coin acceptor jammed',
    outOfService: true,
    reportedAt: '2027-01-05T10:00:00Z',
    ...overrides,
  };
}

function buildBrokenMachine(openBreakdowns = [buildFault()]) {
  return buildMachine({ status: 'outOfService', openBreakdowns });
}

async function saveDescription(description) {
  await enterText('Fault description', description);
  await pressButton('Save');
}

describe('a new breakdown', () => {
  test('needs a description', async () => {
    await renderEntryForm('Breakdown');

    await saveDescription('  ');

    expect(screen.getByRole('alert', { name: 'Describe the fault' })).toBeVisible();
  });

  test('leaves a working machine to be read', async () => {
    await renderEntryForm('Breakdown');

    await saveDescription('Button sticks');

    expect(screen.getByRole('button', { name: 'SL-001, Button sticks, Breakdown, Pending' })).toBeVisible();
  });

  test('can take the machine out of service, so the visit closes without its reading', async () => {
    const { runtime, visitId } = await renderEntryForm('Breakdown');

    await toggleSwitch('Out of service');
    await saveDescription('No power');
    closeTestVisit(runtime, visitId);

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([
      { status: 'outOfService', openBreakdowns: [{ description: 'No power' }] },
    ]);
  });

  test('that is already fixed never takes the machine out of service', async () => {
    await renderEntryForm('Breakdown');
    await toggleSwitch('Out of service');

    await selectOption('Fixed');
    await saveDescription('Fuse replaced');

    expect(screen.getByRole('button', { name: 'Breakdown, SL-001 · Fuse replaced, Fixed' })).toBeVisible();
  });

  test('that is already fixed keeps a status that the office set', async () => {
    await renderEntryForm('Breakdown', { machines: [buildBrokenMachine([])] });

    await selectOption('Fixed');
    await saveDescription('Fuse replaced');

    expect(screen.getByRole('button', { name: 'SL-001, Slot, Out of service' })).toBeVisible();
  });
});

describe('marking an earlier breakdown fixed', () => {
  const EARLIER_BREAKDOWN_ROW = 'Mark SL-001 as fixed, Coin acceptor jammed · reported 5 Jan';

  test('returns the machine to service, so it needs a reading', async () => {
    await renderEntryForm(EARLIER_BREAKDOWN_ROW, { machines: [buildBrokenMachine()] });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'SL-001, Slot, Pending' })).toBeVisible();
  });

  test('is offered once', async () => {
    await renderEntryForm(EARLIER_BREAKDOWN_ROW, { machines: [buildBrokenMachine()] });

    await pressButton('Save');

    expect(screen.queryByRole('button', { name: EARLIER_BREAKDOWN_ROW })).toBeNull();
  });

  test('clears the error of a missing description', async () => {
    await renderEntryForm('Breakdown', { machines: [buildBrokenMachine()] });
    await pressButton('Save');

    await selectOption(/^Mark as fixed/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('submits its id', async () => {
    const { runtime, visitId } = await renderEntryForm('Breakdown', { machines: [buildBrokenMachine()] });

    await selectOption(/^Mark as fixed, Coin acceptor jammed/);
    await pressButton('Save');
    saveTestReading(runtime, visitId);

    expect(closeAndGetSubmission(runtime, visitId).breakdowns).toMatchObject([
      { status: 'fixed', fixedBreakdownId: 'jam', description: 'Coin acceptor jammed' },
    ]);
  });

  test('clears it for later visits', async () => {
    const { runtime, visitId } = await renderEntryForm(EARLIER_BREAKDOWN_ROW, {
      machines: [buildBrokenMachine()],
    });

    await pressButton('Save');
    saveTestReading(runtime, visitId);
    closeTestVisit(runtime, visitId);

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ status: 'active', openBreakdowns: [] }]);
  });

  test('leaves the machine out of service while another fault stops it', async () => {
    await renderEntryForm(EARLIER_BREAKDOWN_ROW, {
      machines: [buildBrokenMachine([buildFault(), buildFault({ id: 'power', description: 'No power' })])],
    });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'SL-001, No power, Out of service' })).toBeVisible();
  });

  test('is dropped when another machine is selected', async () => {
    await renderEntryForm(EARLIER_BREAKDOWN_ROW, {
      machines: [buildBrokenMachine(), buildMachine({ id: 'M002', code: 'SL-002' })],
    });

    await selectMachine('SL-002');
    await saveDescription('Button sticks');

    expect(screen.getByRole('button', { name: EARLIER_BREAKDOWN_ROW })).toBeVisible();
  });
});
