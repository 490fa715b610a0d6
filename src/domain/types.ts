import type { components } from './contract.gen';

export type Schemas = components['schemas'];

export type Company = Schemas['Company'];
export type User = Schemas['User'];
export type Venue = Schemas['Venue'];
export type Machine = Schemas['Machine'];
export type OpenBreakdown = Schemas['OpenBreakdown'];
export type MachineKind = Schemas['MachineKind'];

/** One revision of a closed visit, as the server receives it. */
export type VisitSubmission = Schemas['Visit'];
export type VisitKind = Schemas['VisitKind'];
export type Reading = Schemas['Reading'];
export type PreviousReading = Schemas['PreviousReading'];
export type CashOp = Schemas['CashOp'];
export type Breakdown = Schemas['Breakdown'];
export type Movement = Schemas['Movement'];
export type Payment = Schemas['Payment'];
export type Totals = Schemas['Totals'];

export type Terms = Pick<Venue, 'managerSharePct' | 'taxRatePct' | 'taxBasis' | 'taxRemitter'>;

export interface Position {
  lat: number;
  lng: number;
}

export type NetworkType = 'wifi' | 'mobile' | 'none';

/** Who is working, and for which office. It contains no token. */
export interface Session {
  apiUrl: string;
  company: Company;
  user: User;
}
