import { screen } from '@testing-library/react-native';

import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { renderEntryForm, selectMachine } from '../../../dev/testing/entries';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { enterText, openTab, pressButton, renderApp, selectOption } from '../../../dev/testing/screens';
import { closeTestVisit, createOpenVisit, markVisitRejected } from '../../../dev/testing/visits';
import { listVenueMachines } from '../../services/currentMasterData';
import { saveRecord } from '../../services/visit/editing';

async function saveReading(inText, outText) {
  await enterText('In', inText);
  await enterText('Out', outText);
  await pressButton('Save');
}

async function saveMovement(actionLabel, machineCode) {
  await selectOption(actionLabel);
  await selectMachine(machineCode);
  await pressButton('Save');
}

describe('an install', () => {
  async function installMachine() {
    const phone = await renderEntryForm('Movement', {
      machines: [
        buildMachine({ venueId: null, lastIn: 1000 }),
        buildMachine({ id: 'M002', code: 'SL-002', venueId: null }),
      ],
    });
    await saveMovement('Install', 'SL-001');
    await saveReading('5000', '2000');
    return phone;
  }

  test('leads to an opening reading, which counts nothing', async () => {
    await installMachine();

    expect(screen.getByRole('button', { name: 'SL-001, Opening reading, €0.00, Done' })).toBeVisible();
  });

  test('gives the next visit the machine and its opening reading', async () => {
    const { runtime, visitId } = await installMachine();

    closeTestVisit(runtime, visitId);

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([
      { code: 'SL-001', lastIn: 5000, lastOut: 2000 },
    ]);
  });

  test('says that deleting it deletes its reading', async () => {
    await installMachine();
    await pressButton(/^Installation, SL-001/);

    await pressButton('Delete entry');

    expect(screen.getByText(/^SL-001 will leave this visit, and its reading/)).toBeVisible();
  });

  test('says that selecting another machine deletes its reading', async () => {
    await installMachine();
    await pressButton(/^Installation, SL-001/);

    await selectMachine('SL-002');

    expect(screen.getByText(/^SL-001 will leave this visit, and its reading/)).toBeVisible();
  });
});

describe('a removal', () => {
  test('leads to a closing reading, which counts', async () => {
    await renderEntryForm('Movement');

    await saveMovement('Remove', 'SL-001');
    await saveReading('1500', '600');

    expect(screen.getByLabelText('Net so far €300.00')).toBeVisible();
  });

  test('sends an out-of-service machine to the warehouse without a reading', async () => {
    const { runtime, visitId } = await renderEntryForm('Movement', {
      machines: [buildMachine({ status: 'outOfService' })],
    });

    await saveMovement('Remove', 'SL-001');
    closeTestVisit(runtime, visitId);

    expect(listVenueMachines(runtime, 'V001')).toMatchObject([
      { pendingMovements: [{ destinationVenueId: null }] },
    ]);
  });

  test('does not accept the machine that was selected for an install', async () => {
    await renderEntryForm('Movement', { machines: [buildMachine({ venueId: null })] });
    await selectMachine('SL-001');

    await selectOption('Remove');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a machine' })).toBeVisible();
  });

  test('that the office applied is read-only on a rejected visit', async () => {
    const { device, runtime } = await createOfflinePhone();
    const visitId = createOpenVisit(runtime);
    saveRecord(runtime, visitId, 'movements', {
      id: 'removal',
      machineId: 'M001',
      action: 'remove',
      state: 'applied',
    });
    closeTestVisit(runtime, visitId);
    markVisitRejected(runtime, visitId);
    await renderApp(device);
    await openTab('Venues');
    await pressButton(/^Bar Centrale/);
    await pressButton('Fix rejected visit');

    await pressButton(/^Removal.*Applied/);

    expect(screen.getByRole('heading', { name: 'The office has applied this movement' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Save|Delete entry)$/ })).toBeNull();
  });
});

describe('a transfer', () => {
  async function renderTransferForm(venues) {
    const phone = await renderEntryForm('Movement', { venues });
    await selectOption('Transfer');
    await selectMachine('SL-001');
    return phone;
  }

  test('needs a target venue', async () => {
    await renderTransferForm();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a venue' })).toBeVisible();
  });

  test("cannot target the visit's own venue", async () => {
    await renderTransferForm([buildVenue()]);

    await pressButton(/^Target venue/);

    expect(screen.getByRole('heading', { name: 'No other venue' })).toBeVisible();
  });

  test('moves the machine, with its closing reading, to a venue found among 5,000', async () => {
    const otherVenues = Array.from({ length: 5000 }, (_, index) =>
      buildVenue({ id: `S${index}`, name: `Sala ${index}` }),
    );
    const { runtime, visitId } = await renderTransferForm([buildVenue(), ...otherVenues]);

    await pressButton(/^Target venue/);
    await enterText('Search venues', 'sala 4999');
    await selectOption(/^Sala 4999/);
    await pressButton('Save');
    await saveReading('1500', '600');
    closeTestVisit(runtime, visitId);

    expect(listVenueMachines(runtime, 'S4999')).toMatchObject([{ code: 'SL-001', lastIn: 1500 }]);
  });
});

describe('the warehouse picker', () => {
  async function renderWarehousePicker(machineCount) {
    const machines = Array.from({ length: machineCount }, (_, index) =>
      buildMachine({ id: `W${index}`, code: `SL-${index}`, serial: `GD${index}X`, venueId: null }),
    );
    await renderEntryForm('Movement', { machines });
    await pressButton(/^Machine/);
  }

  test.each(['sl1999', 'gd1999x'])('finds one of 2,000 machines by %j', async (query) => {
    await renderWarehousePicker(2000);

    await enterText('Search by code or serial', query);

    expect(screen.getByRole('radio', { name: /^SL-/ })).toHaveAccessibleName(/^SL-1999,/);
  });

  test('says that a search found nothing', async () => {
    await renderWarehousePicker(3);

    await enterText('Search by code or serial', 'VL');

    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  });

  test('says that the warehouse is empty', async () => {
    await renderWarehousePicker(0);

    expect(screen.getByText(/^The warehouse is empty/)).toBeVisible();
  });
});
