// The demo route. Its venues and people are fictional.
import type { Machine, MachineKind, Payment, Position, Terms } from '../../src/domain/types';

export const TOWN_POSITIONS = {
  Forlì: { lat: 44.2227, lng: 12.0407 },
  Faenza: { lat: 44.2857, lng: 11.8833 },
  Imola: { lat: 44.3531, lng: 11.7141 },
  Lugo: { lat: 44.4209, lng: 11.9117 },
  Ravenna: { lat: 44.4184, lng: 12.2035 },
  Cesena: { lat: 44.1391, lng: 12.2431 },
  Cervia: { lat: 44.2611, lng: 12.3492 },
  Cesenatico: { lat: 44.1995, lng: 12.3961 },
  Rimini: { lat: 44.0594, lng: 12.5683 },
  Riccione: { lat: 43.9992, lng: 12.6503 },
  'Santarcangelo di Romagna': { lat: 44.0633, lng: 12.4466 },
} satisfies Record<string, Position>;

/** What sets a visit apart from a collection that is paid in full. It concerns the venue's first machine. */
export interface VisitEvents {
  signatureSvgPath?: string;
  operatorRefillCents?: number;
  loan?: { amountCents: number; note: string };
  advanceCents?: number;
  discountCents?: number;
  /** The part of the amount due that stays unpaid. */
  unpaidCents?: number;
  breakdown?: { description: string; outOfService: boolean };
  /** Closes the open breakdown. */
  repairDescription?: string;
  /** Stays pending, so it belongs on the last visit. */
  movement?: { action: 'remove' | 'transfer'; targetVenueId?: string };
}

export interface RouteVenue {
  id: string;
  name: string;
  town: keyof typeof TOWN_POSITIONS;
  managerName: string;
  machineCounts: Partial<Record<MachineKind, number>>;
  /** Absent for a venue that was never visited. */
  daysSinceLastVisit?: number;
  terms?: Partial<Terms>;
  machineOverrides?: Partial<Record<MachineKind, Partial<Machine>>>;
  paymentMethod?: Payment['method'];
  /** By week, from 1 to 8. */
  events?: Record<number, VisitEvents>;
  /** Follows the last collection. */
  serviceStop?: { daysAfterCollection: number; events: VisitEvents };
}

export const WAREHOUSE_MACHINE_COUNTS = { slot: 4, vlt: 1, changeMachine: 1 };

const ITALIAN_TERMS = { taxRatePct: 24.8, taxBasis: 'grossIn', taxRemitter: 'operator' } as const;

const SIGNATURE_SVG_PATH =
  'M105 70L80 225M60 85C190 30 215 205 62 222M205 220L245 75L265 175L320 70L312 215' +
  'C350 140 372 170 350 200C335 215 340 160 385 172L380 205C410 140 425 170 420 200' +
  'C450 190 470 110 468 95C455 150 450 225 540 165M150 252C280 228 420 225 520 232';

type VenueRow = [
  id: string,
  name: string,
  town: RouteVenue['town'],
  managerName: string,
  machineCounts: RouteVenue['machineCounts'],
  daysSinceLastVisit?: number,
];

const VENUE_ROWS: VenueRow[] = [
  ['V001', 'Bar Centrale', 'Forlì', 'Marta Rossi', { slot: 1 }],
  ['V002', 'Bar Italia', 'Forlì', 'Giorgio Casadei', { slot: 1 }, 6],
  ['V003', 'Sala Aurora', 'Ravenna', 'Davide Montanari', { slot: 5, vlt: 6, changeMachine: 1 }, 3],
  ['V004', 'Osteria Vecchia', 'Imola', 'Paola Dal Monte', { slot: 1 }],
  ['V005', 'Bar Luna', 'Faenza', 'Chiara Bandini', { slot: 3, changeMachine: 1 }, 1],
  ['V006', 'Bar Sport', 'Cesena', 'Franco Zoffoli', { slot: 3, changeMachine: 1 }, 1],
  ['V007', 'Bowling Riviera', 'Rimini', 'Matteo Semprini', { slot: 6, vlt: 1, changeMachine: 1 }, 12],
  ['V008', 'Caffè del Porto', 'Cervia', 'Silvia Benini', { slot: 3, changeMachine: 1 }, 4],
  ['V009', 'Circolo Europa', 'Forlì', 'Renzo Valentini', { slot: 4, changeMachine: 1 }, 6],
  ['V010', 'Tabacchi Stazione', 'Faenza', 'Li Wei', { slot: 2, changeMachine: 1 }, 1],
  ['V011', 'Sala Adriatica', 'Riccione', 'Nicola Fabbri', { slot: 4, vlt: 5, changeMachine: 1 }, 2],
  ['V012', 'Caffè Forlì', 'Forlì', 'Anna Ravaioli', { slot: 2 }, 6],
  ['V013', 'Bar del Corso', 'Imola', 'Stefano Galli', { slot: 3, changeMachine: 1 }, 2],
  ['V014', 'Caffè Pavaglione', 'Lugo', 'Monica Baldini', { slot: 2 }, 5],
  ['V015', 'Bar Darsena', 'Ravenna', 'Karim Haddad', { slot: 3, changeMachine: 1 }, 3],
  ['V016', 'Bar Il Faro', 'Cesenatico', 'Lorenzo Pagliarani', { slot: 3 }, 4],
  ['V017', 'Tabaccheria Malatesta', 'Cesena', 'Elisa Foschi', { slot: 2, changeMachine: 1 }, 1],
  [
    'V018',
    'Circolo Ricreativo Amici della Collina',
    'Santarcangelo di Romagna',
    'Gian Maria Bernardini',
    { slot: 2 },
    16,
  ],
  ['V019', "Bar dell'Arco", 'Rimini', 'Federica Ugolini', { slot: 3, changeMachine: 1 }, 2],
  ['V020', 'Piadineria La Rocca', 'Imola', 'Simone Conti', { slot: 2 }, 2],
  ['V021', 'Sala Biliardi Emilia', 'Cesena', 'Roberto Lucchi', { slot: 4, changeMachine: 1 }, 7],
  ['V022', 'Bar Pineta', 'Cervia', 'Ilaria Sintoni', { slot: 2 }, 9],
  ['V023', 'Caffè dei Mosaici', 'Ravenna', 'Teresa Guerrini', { slot: 2 }, 3],
  ['V024', 'Bar Mercato', 'Lugo', 'Andrei Popescu', { slot: 3, changeMachine: 1 }, 5],
  ['V025', 'Bar Gelateria Perla', 'Riccione', 'Valentina Cecchini', { slot: 2 }, 2],
];

const DETAILS_BY_VENUE_ID: Record<string, Partial<RouteVenue>> = {
  V001: { machineOverrides: { slot: { lastIn: 1000, lastOut: 400 } } },
  V002: { terms: ITALIAN_TERMS },
  V003: {
    terms: ITALIAN_TERMS,
    machineOverrides: { vlt: { taxRatePct: 8.6, managerSharePct: 45 } },
    paymentMethod: 'transfer',
    events: { 8: { signatureSvgPath: SIGNATURE_SVG_PATH } },
  },
  V004: { machineOverrides: { slot: { lastIn: null, lastOut: null } } },
  V005: { events: { 3: { unpaidCents: 8_000 }, 8: { unpaidCents: 12_000 } } },
  V006: {
    events: {
      5: { loan: { amountCents: 150_000, note: 'Nuova macchina del caffè' }, unpaidCents: 150_000 },
      6: { unpaidCents: 135_000 },
      7: { unpaidCents: 120_000 },
      8: { unpaidCents: 105_000 },
    },
  },
  V007: {
    terms: { managerSharePct: 55 },
    machineOverrides: { vlt: { meterDigits: 12, lastIn: 118_427_365_190, lastOut: 100_918_204_775 } },
    paymentMethod: 'cheque',
    events: { 8: { breakdown: { description: 'Touch screen poco sensibile', outOfService: false } } },
  },
  V008: { events: { 8: { breakdown: { description: 'Gettoniera inceppata', outOfService: true } } } },
  V009: {
    terms: { managerSharePct: 45 },
    events: { 8: { movement: { action: 'transfer', targetVenueId: 'V012' } } },
  },
  V010: { events: { 4: { advanceCents: 15_000 }, 8: { advanceCents: 70_000 } } },
  V011: { terms: { managerSharePct: 52.5 }, paymentMethod: 'cheque' },
  V013: {
    events: {
      3: { breakdown: { description: "L'hopper non eroga le vincite", outOfService: true } },
      4: { repairDescription: 'Sostituito il motore', discountCents: 3_000 },
    },
  },
  V015: { events: { 7: { unpaidCents: 20_000 }, 8: { unpaidCents: 34_000 } } },
  V016: { machineOverrides: { slot: { meterMultiplier: 0.1 } } },
  V017: { terms: ITALIAN_TERMS },
  V021: { terms: { managerSharePct: 55 }, events: { 8: { movement: { action: 'remove' } } } },
  V022: {
    events: { 8: { unpaidCents: 6_550 } },
    serviceStop: { daysAfterCollection: 6, events: { operatorRefillCents: 10_000, unpaidCents: 2_550 } },
  },
};

export const ROUTE_VENUES: RouteVenue[] = VENUE_ROWS.map(
  ([id, name, town, managerName, machineCounts, daysSinceLastVisit]) => ({
    id,
    name,
    town,
    managerName,
    machineCounts,
    daysSinceLastVisit,
    ...DETAILS_BY_VENUE_ID[id],
  }),
);
