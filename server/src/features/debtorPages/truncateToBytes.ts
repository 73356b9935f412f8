const graphemeSegmenter = new Intl.Segmenter();

/** Returns the whole graphemes of `text` that fit in `maxByteCount` bytes of UTF-8. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  let byteCount = 0;
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    byteCount += Buffer.byteLength(segment);
    if (byteCount > maxByteCount) {
      return text.slice(0, index);
    }
  }
  return text;
}
