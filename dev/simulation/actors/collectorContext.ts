import type { Phone } from './phone';
import type { Runtime } from '../../../src/services/runtime';
import type { VisitDetail } from '../../../src/services/visit/loading';
import type { SimulationContext } from '../context';

/** A collector at one launch of the app. */
export interface CollectorContext extends SimulationContext {
  phone: Phone;
  runtime: Runtime;
}

/** The visit as the screen shows it, and a photo that the step's record can take. */
export interface EntryStep extends VisitDetail {
  photoId: string | null;
}
