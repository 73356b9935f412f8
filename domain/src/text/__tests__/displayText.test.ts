import { describe, expect, it } from 'vitest';

import { getFirstGrapheme, isolateText } from '../displayText';

describe('getFirstGrapheme', () => {
  it.each([
    ['Ana', 'A'],
    ['\u{1F469}\u200D\u{1F52C} Marie', '\u{1F469}\u200D\u{1F52C}'],
    ['🇪🇸🇫🇷', '🇪🇸'],
    ['E\u0301mile', 'E\u0301'],
    ['', ''],
  ])('of %j is %j', (text, expected) => {
    expect(getFirstGrapheme(text)).toBe(expected);
  });
});

describe('isolateText', () => {
  it('wraps right-to-left text in an isolate', () => {
    expect(isolateText('ليلى')).toBe('\u2068ليلى\u2069');
  });

  it('leaves left-to-right text unchanged', () => {
    expect(isolateText('Ana')).toBe('Ana');
  });
});
