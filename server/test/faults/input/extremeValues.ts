import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NESTING_DEPTH = 30_000;

/** Every field receives each of these values, for any `SEED`. */
export const MANDATORY_VALUES = [
  'a\0b',
  'a\ud800b',
  '2027-02-30',
  Number.MAX_SAFE_INTEGER,
  Number.MAX_SAFE_INTEGER + 1,
];

// prettier-ignore
export const EXTREME_VALUES = [
  ...MANDATORY_VALUES,
  undefined, null, true, [], {}, [[]], [null], ['email', 'email'], { toString: 1 },
  0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, Number.MIN_SAFE_INTEGER, 1_000_000_000,
  '', ' ', '\u200b', '\r\n', '\udc00', '\u{10ffff}', '\ufdfa'.repeat(70), '\u{1d160}'.repeat(12),
  '9'.repeat(20), '9'.repeat(400), '1e400', 'NaN', 'a'.repeat(1999), 'a'.repeat(300_000),
  '%', '%00', '%ff', '%ed%a0%80', '\\', "'", '"', '$1', '../..', 'active,', ',',
  '__proto__', 'constructor', 'toString',
  '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-13-01',
  '1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z',
  '2027-03-01T23:59:60Z', '2027-03-01T10:00:00+99:99',
  'zz-Zzzz-999', 'ar-EG', 'Etc/GMT-14', 'Factory', 'JPY', 'XXX', UNKNOWN_ID,
];

export const extremeValueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...EXTREME_VALUES), weight: 8 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const MULTIPART_TYPE = 'multipart/form-data; boundary=x';

export const MALFORMED_BODIES = [
  [JSON_TYPE, '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)],
  [JSON_TYPE, `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`],
  [JSON_TYPE, `"${'a'.repeat(300_000)}"`],
  [JSON_TYPE, '{"__proto__":{"plan":"pro"}}'],
  [JSON_TYPE, '{"title":'],
  [JSON_TYPE, Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  [FORM_TYPE, 'message=a&'.repeat(20_000)],
  [MULTIPART_TYPE, '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc'],
  ['multipart/form-data', 'no boundary'],
  ['text/plain', '\0'],
  [';', '{}'],
].map(([contentType, content]) => ({ contentType, content }));
