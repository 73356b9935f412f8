import fc from 'fast-check';

const SEED = Number(process.env.SEED ?? 2027);
const RUN_FACTOR = Number(process.env.RUN_FACTOR ?? 1);

interface PropertyInputs<Input> {
  /** Checked before the random inputs, for any `SEED`. */
  examples: Input[];
  arbitrary: fc.Arbitrary<Input>;
  randomRunCount: number;
}

export function checkProperty<Input>(
  checkInput: (input: Input) => Promise<void>,
  { examples, arbitrary, randomRunCount }: PropertyInputs<Input>,
) {
  return fc.assert(fc.asyncProperty(arbitrary, checkInput), {
    seed: SEED,
    examples: examples.map((example): [Input] => [example]),
    numRuns: examples.length + randomRunCount * RUN_FACTOR,
    unbiased: true,
    // Shrinking would repeat requests on records that the failed request has changed.
    endOnFailure: true,
  });
}
