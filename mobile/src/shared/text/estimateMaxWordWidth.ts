/** The mean advance of a character in 16-point Inter SemiBold, rounded up. */
const CHARACTER_WIDTH = 9.5;

/** Returns the width in points that 16-point `text` requires to wrap only between words. */
export function estimateMaxWordWidth(text: string): number {
  const wordLengths = text.split(/[\s-]/).map((word) => word.length);

  return Math.max(...wordLengths) * CHARACTER_WIDTH;
}
