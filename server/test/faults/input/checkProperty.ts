import fc from 'fast-check';

const SEED = Number(process.env.SEED ?? 2027);
const RUN_FACTOR = Number(process.env.RUN_FACTOR ?? 1);

interface PropertyInputs<Input> {
  /** Checked first, whatever the seed. */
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
    // Shrinking would repeat requests against the records that the failed one has left.
    endOnFailure: true,
  });
}
