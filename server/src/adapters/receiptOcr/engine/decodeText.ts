import { getMean } from '../statistics';
import type { TextBox } from '../textBox';

export type DecodedText = Pick<TextBox, 'text' | 'confidence'>;

/**
 * Decodes `probabilities` by greedy CTC, except for spaces. The model often scores a space below
 * the CTC blank, so a space is inserted when `spaceProbability` reaches `getSpaceThreshold`.
 */
export function decodeText(probabilities: Float32Array, alphabet: readonly string[]): DecodedText {
  const characterProbabilities: number[] = [];
  let text = '';
  let previousCharacter = '';
  let spaceProbability = 0;

  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const frame = probabilities.subarray(offset, offset + alphabet.length);
    const probability = frame.reduce((maximum, value) => Math.max(maximum, value));
    const character = alphabet[frame.indexOf(probability)]?.trim() ?? '';

    if (character === '' || character === previousCharacter) {
      spaceProbability = Math.max(spaceProbability, frame.at(-1) ?? 0);
    } else {
      text += spaceProbability >= getSpaceThreshold(text.slice(-1) + character) ? ' ' : '';
      text += character;
      characterProbabilities.push(probability);
      spaceProbability = 0;
    }
    previousCharacter = character;
  }

  // NFKC replaces the model's full-width digits and punctuation with ASCII.
  return { text: text.normalize('NFKC').trim(), confidence: getMean(characterProbabilities) };
}

function getSpaceThreshold(characterPair: string): number {
  if (/[a-z][A-Z]/.test(characterPair)) {
    return 0.005;
  }
  // The threshold is higher inside a word, where a narrow monospaced letter resembles a space.
  return /[A-Za-z][a-z]/.test(characterPair) ? 0.3 : 0.08;
}
