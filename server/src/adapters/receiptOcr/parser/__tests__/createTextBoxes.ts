import type { TextBox } from '../../textBox';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 24;
const LINE_WIDTH = 44 * CHARACTER_WIDTH;

/** Returns monospaced text boxes for `lines`. The text after a `|` is right-aligned. */
export function createTextBoxes(lines: readonly string[]): TextBox[] {
  return lines.flatMap((line, lineIndex) =>
    line
      .split('|')
      .map((column, columnIndex) => {
        const text = column.trimStart();
        const indentWidth = (column.length - text.length) * CHARACTER_WIDTH;
        const width = text.length * CHARACTER_WIDTH;
        const centerX = columnIndex === 0 ? indentWidth + width / 2 : LINE_WIDTH - width / 2;
        const centerY = lineIndex * LINE_HEIGHT;
        return { text, confidence: 1, centerX, centerY, width, height: LINE_HEIGHT, slope: 0 };
      })
      .filter(({ text }) => text !== ''),
  );
}
