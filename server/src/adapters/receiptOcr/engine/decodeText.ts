import { getMean } from '../statistics';
import type { TextBox } from '../textBox';

export type DecodedText = Pick<TextBox, 'text' | 'confidence'>;

/**
 * Greedy CTC decoding, except for spaces. The model was trained mostly on Chinese and often ranks
 * a space below the blank, so a space is accepted at a low probability.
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
  // A narrow letter in a monospaced font leaves a gap inside its word.
  return /[A-Za-z][a-z]/.test(characterPair) ? 0.3 : 0.08;
}
