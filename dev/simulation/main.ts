// The entry point of `npm run simulate`.
import { VirtualClock } from './clock';
import { DifferenceError } from './difference';
import { FaultInjector } from './faults';
import { Model } from './model/model';
import { parseOptions } from './options';
import { SeededRandom } from './random';
import { generateRoute } from './route';
import { ServerProcess } from './serverProcess';
import { runSimulation } from './simulation';
import { formatSummary } from './summary';
import { exitWithError, SetupError } from '../setupError';

async function runCommand(): Promise<void> {
  const { seed, visitCount, port } = parseOptions(process.argv.slice(2));
  const clock = new VirtualClock();
  const random = new SeededRandom(seed);
  const server = new ServerProcess(clock, port);
  const route = generateRoute(random, visitCount);
  const context = {
    clock,
    random,
    server,
    route,
    visitCount,
    faults: new FaultInjector(random),
    model: new Model(),
  };
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => clock.reportError(`interrupted by ${signal}`));
  }

  console.log(`Simulating with --seed ${seed} --visits ${visitCount}`);
  try {
    await server.start();
    await runSimulation(context);
    console.log(`\n${await formatSummary(context)}`);
    console.log(
      `PASSED in ${Math.round(process.uptime())} s: ${context.model.visits.size} visits, no difference.`,
    );
  } catch (error) {
    if (error instanceof SetupError) throw error;
    console.error('\nFAILED:', error instanceof DifferenceError ? error.message : error);
    console.error(`Replay: npm run simulate -- --seed ${seed} --visits ${visitCount}`);
    process.exitCode = 1;
  } finally {
    await server.stop();
  }
}

// The phones' daily full fetch starts at local midnight, so a replay needs the same time zone.
process.env.TZ = 'Europe/Rome';
runCommand().catch(exitWithError);
