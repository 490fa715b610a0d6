import type { VirtualClock } from './clock';
import type { FaultInjector } from './faults';
import type { Model } from './model/model';
import type { SeededRandom } from './random';
import type { Route } from './route';
import type { ServerProcess } from './serverProcess';

/** What the parts of one simulation share. */
export interface SimulationContext {
  clock: VirtualClock;
  random: SeededRandom;
  faults: FaultInjector;
  server: ServerProcess;
  route: Route;
  model: Model;
  /** The number of visits to close. */
  visitCount: number;
}
