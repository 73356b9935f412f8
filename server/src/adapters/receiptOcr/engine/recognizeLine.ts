import { type Image, normalizeInputToRgb } from 'paddleocr';

import { type DecodedText, decodeText } from './decodeText';
import type { Models } from './loadModels';

const INPUT_HEIGHT = 48;
/** Bounds the memory of one inference, whose output takes 3 KB per pixel of width. */
const MAX_INPUT_WIDTH = 2000;

/** Replaces paddleocr's RecognitionService, which discards the probabilities of spaces. */
export async function recognizeLine(models: Models, lineImage: Image): Promise<DecodedText> {
  const proportionalWidth = Math.ceil((INPUT_HEIGHT * lineImage.width) / lineImage.height);
  const input = lineImage.resize({
    width: Math.min(proportionalWidth, MAX_INPUT_WIDTH),
    height: INPUT_HEIGHT,
  });
  return decodeText(await models.runRecognizer(normalizeInputToRgb(input)), models.alphabet);
}
