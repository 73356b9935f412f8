const ELLIPSIS = '...';

const graphemeSegmenter = new Intl.Segmenter();

/** Shortens `text` to `maxLength` graphemes, ellipsis included, so that no emoji is split. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
  if (graphemes.length <= maxLength) {
    return text;
  }
  const prefix = graphemes.slice(0, maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}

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
