import type { OfficeClient } from '../../../dev/api-client/officeClient';
import type { Machine, Venue } from '../../../src/domain/types';

/** The office's actions on the demo data, by venue name and machine code. */
export class DemoOffice {
  constructor(readonly client: OfficeClient) {}

  async getVenue(venueName: string): Promise<Venue> {
    const venue = (await this.client.getMasterData()).venues.find(({ name }) => name === venueName);
    if (!venue) throw new Error(`venueName=${venueName} is not in the master data`);
    return venue;
  }

  async getMachine(machineCode: string): Promise<Machine> {
    const machine = (await this.client.getMasterData()).machines.find(({ code }) => code === machineCode);
    if (!machine) throw new Error(`machineCode=${machineCode} is not in the master data`);
    return machine;
  }

  async updateVenue(venueName: string, changes: Partial<Venue>): Promise<void> {
    await this.client.putVenue({ ...(await this.getVenue(venueName)), ...changes });
  }

  async updateMachine(machineCode: string, changes: Partial<Machine>): Promise<void> {
    await this.client.putMachine({ ...(await this.getMachine(machineCode)), ...changes });
  }

  async rejectVisit(visitId: string): Promise<void> {
    await this.client.rejectVisit(visitId, { revision: 1, reason: 'The in meter differs from the photo' });
  }

  async voidVisit(visitId: string): Promise<void> {
    await this.client.voidVisit(visitId, {
      revision: 1,
      reason: 'Recorded at the wrong venue',
      keepCashEntries: false,
    });
  }
}
