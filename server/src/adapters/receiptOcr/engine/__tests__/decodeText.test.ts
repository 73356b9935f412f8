import { expect, it } from 'vitest';

import { decodeText } from '../decodeText';

const ALPHABET = ['', 'a', 'b', '1', '５', ' '];
const BLANK = { '': 1 };
const LOW_PROBABILITY_SPACE = { '': 0.9, ' ': 0.1 };

function decodeFrames(frames: Record<string, number>[]) {
  const probabilities = frames.flatMap((frame) =>
    ALPHABET.map((character) => frame[character] ?? 0),
  );
  return decodeText(Float32Array.from(probabilities), ALPHABET);
}

it('repeats a character only after a blank', () => {
  expect(decodeFrames([{ a: 1 }, { a: 1 }, BLANK, { a: 1 }]).text).toBe('aa');
});

it('inserts a space whose probability is below that of the blank', () => {
  expect(decodeFrames([{ 1: 1 }, LOW_PROBABILITY_SPACE, { a: 1 }]).text).toBe('1 a');
});

it('ignores a low-probability space between lowercase letters', () => {
  expect(decodeFrames([{ a: 1 }, LOW_PROBABILITY_SPACE, { b: 1 }]).text).toBe('ab');
});

it('converts a full-width digit to ASCII', () => {
  expect(decodeFrames([{ '５': 1 }]).text).toBe('5');
});

it('excludes blanks from the confidence', () => {
  expect(decodeFrames([{ a: 0.5 }, BLANK, { b: 1 }]).confidence).toBe(0.75);
});
