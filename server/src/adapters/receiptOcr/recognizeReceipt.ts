import type { Currency } from '@dueleaf/domain';

import type { Models } from './engine/loadModels';
import { readTextBoxes } from './engine/readTextBoxes';
import type { RecognizedReceipt } from '../../services';
import { parseReceipt } from './parser/parseReceipt';

export async function recognizeReceipt(
  models: Models,
  imagePath: string,
  currency: Currency,
): Promise<RecognizedReceipt> {
  return parseReceipt(await readTextBoxes(models, imagePath), currency);
}
