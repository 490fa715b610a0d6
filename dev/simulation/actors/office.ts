import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createOfficeClient, type OfficeClient } from '../../api-client/officeClient';
import { loadOfficeData } from '../../seed/officeData';
import type { SimulationContext } from '../context';
import type { ModelVisit } from '../model/types';
import { generateTerms, selectLocation } from '../route';

const REASON = 'Checked by the office';

/** Changes visits and master data through the API, until the faults stop. */
export class Office {
  private client!: OfficeClient;

  constructor(private readonly context: SimulationContext) {}

  async loadRoute(): Promise<void> {
    const { route, server } = this.context;
    const machines = [...route.machines.values()].map(({ row }) => row);
    this.client = await loadOfficeData(server.connection, { venues: route.venues, machines });
    for (const user of route.users) await this.client.createUser(user);
  }

  getMasterData() {
    return this.client.getMasterData();
  }

  scheduleAction(): void {
    const { clock, faults, random, server } = this.context;
    clock.startTimer(
      async () => {
        if (!faults.isEnabled) return;
        if (Date.parse(this.client.login.expiresAt) < clock.timeMs + 7 * millisecondsInDay) {
          this.client = await createOfficeClient(server.connection);
        }
        await this.selectAction().call(this);
        this.scheduleAction();
      },
      random.getInteger(1, 4 * millisecondsInMinute),
    );
  }

  /** A repeated action is more likely. */
  private selectAction(): () => Promise<void> {
    return this.context.random.selectItem([
      this.rejectVisit,
      this.rejectVisit,
      this.rejectVisit,
      this.voidVisit,
      this.decideMovement,
      this.decideMovement,
      this.decideMovement,
      this.moveMachine,
      this.adjustDebt,
      this.correctMeters,
      this.changeTerms,
    ]);
  }

  /** Usually a recent one, whose acknowledgement, photos or correction can still be in transit. */
  private selectVisit(states: ModelVisit['state'][]): ModelVisit | null {
    const { model, random } = this.context;
    const visits = model.arrivedVisits
      .slice(-random.selectItem([1, 10, 10, 200]))
      .filter(({ state }) => states.includes(state));
    return visits.length > 0 ? random.selectItem(visits) : null;
  }

  private async rejectVisit(): Promise<void> {
    const visit = this.selectVisit(['accepted']);
    if (!visit) return;
    await this.client.rejectVisit(visit.id, { revision: visit.storedRevision, reason: REASON });
    visit.state = 'rejected';
    this.context.model.countAction('visitRejected');
  }

  private async voidVisit(): Promise<void> {
    const { model, random } = this.context;
    const visit = this.selectVisit(['rejected']) ?? this.selectVisit(['accepted']);
    if (!visit) return;
    const keepCashEntries = random.getBoolean(0.5);
    await this.client.voidVisit(visit.id, {
      revision: visit.storedRevision,
      reason: REASON,
      keepCashEntries,
    });
    model.recordVoid(visit, keepCashEntries);
    model.countAction('visitVoided');
  }

  private async decideMovement(): Promise<void> {
    const { model, random } = this.context;
    const pendingIds = [...model.movementStates].flatMap(([id, state]) => (state === 'pending' ? id : []));
    if (pendingIds.length === 0) return;
    const id = random.selectItem(pendingIds);
    const isApplied = random.getBoolean(0.75);
    await (isApplied ? this.client.applyMovement(id) : this.client.cancelMovement(id));
    model.movementStates.set(id, isApplied ? 'applied' : 'cancelled');
    model.countAction(isApplied ? 'movementApplied' : 'movementCancelled');
  }

  private async moveMachine(): Promise<void> {
    const { model, random, route } = this.context;
    await this.client.putMachine({
      ...random.selectItem([...route.machines.values()]).row,
      venueId: selectLocation(random, route.venues),
      status: random.getBoolean(0.1) ? 'removed' : 'active',
      managerSharePct: random.selectItem([null, null, 35]),
    });
    model.countAction('machineMoved');
  }

  private async changeTerms(): Promise<void> {
    const { model, random, route } = this.context;
    await this.client.putVenue({
      ...random.selectItem(route.venues),
      ...generateTerms(random),
      active: random.getBoolean(0.9),
    });
    model.countAction('termsChanged');
  }

  private async adjustDebt(): Promise<void> {
    const { model, random, route } = this.context;
    const venueId = random.selectItem(route.venues).id;
    const amountCents = random.selectItem([-1, 1]) * random.getInteger(1, 20_000);
    const adjustment = { id: random.createUuid(), amountCents, reason: REASON };
    await this.sendWithDuplicate(() => this.client.adjustDebt(venueId, adjustment));
    model.debtAdjustments.push({ venueId, amountCents });
    model.countAction('debtAdjusted');
  }

  private async correctMeters(): Promise<void> {
    const { clock, model, random, route } = this.context;
    const { row, meters } = random.selectItem([...route.machines.values()]);
    const correction = { id: random.createUuid(), lastIn: meters.in, lastOut: meters.out, reason: REASON };
    await this.sendWithDuplicate(() => this.client.correctMeters(row.id, correction));
    model.meterCorrections.push({
      machineId: row.id,
      ...meters,
      position: model.createPosition(clock.timeMs),
    });
    model.countAction('metersCorrected');
  }

  private async sendWithDuplicate(sendRequest: () => Promise<unknown>): Promise<void> {
    const { clock, faults, random } = this.context;
    await sendRequest();
    if (faults.injectFault('officeRequestDuplicated'))
      clock.startTimer(sendRequest, random.getInteger(1, millisecondsInHour));
  }
}
