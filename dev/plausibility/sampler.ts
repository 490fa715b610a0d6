// Each access to a global is slow in Jest's sandbox, and the model makes millions of draws.
const { cos, exp, floor, log, PI, round, sqrt } = Math;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** Above this mean, a normal distribution stands in for the Poisson distribution. */
const MAX_EXACT_POISSON_MEAN = 30;

export type Sampler = ReturnType<typeof createSampler>;

/** Draws from common distributions with a Lehmer generator. `seed` is a positive integer. */
export function createSampler(seed: number) {
  let state = seed;

  function drawUniform(min = 0, max = 1): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  function drawNormal(): number {
    return sqrt(-2 * log(drawUniform())) * cos(2 * PI * drawUniform());
  }

  function drawPoisson(mean: number): number {
    if (mean > MAX_EXACT_POISSON_MEAN) return round(mean + sqrt(mean) * drawNormal());
    let count = -1;
    for (let elapsed = 0; elapsed <= mean; elapsed -= log(drawUniform())) count++;
    return count;
  }

  return {
    drawUniform,
    drawPoisson,
    drawLogNormal: (median: number, sigma: number) => median * exp(sigma * drawNormal()),
    /** From `min` to `max`, both inclusive. */
    drawInteger: (min: number, max: number) => floor(drawUniform(min, max + 1)),
  };
}
