import type { Phone } from './phone';
import type { Runtime } from '../../../src/services/runtime';
import type { SimulationContext } from '../context';

/** A collector at one launch of the app. */
export interface CollectorContext extends SimulationContext {
  phone: Phone;
  runtime: Runtime;
}
