import { buildEntry } from '../../../../../test/fakes/addressBook';
import { normalizeContact } from '../normalizeContact';

it.each([
  ['a national number', ['020 7946 0123'], ['+442079460123']],
  ['one number in two notations', ['020 7946 0123', '+44 (0)20 7946-0123'], ['+442079460123']],
  ['an international prefix', ['001 202 555 0111'], ['+12025550111']],
  ['invisible direction marks', ['\u202A+44\u00A020\u20117946\u20110123\u202C'], ['+442079460123']],
  ['service codes', ['*100#', '112'], []],
])('normalizes %s', (_description, phones, expectedPhones) => {
  expect(normalizeContact(buildEntry({ phones }), 'GB').phones).toEqual(expectedPhones);
});

it('keeps each valid email address once, in lowercase', () => {
  const emails = [' Ben@Example.com', 'ben@example.com', 'ask his sister'];

  expect(normalizeContact(buildEntry({ emails }), 'GB').emails).toEqual(['ben@example.com']);
});

it('names a contact without a name after its address', () => {
  const entry = buildEntry({ name: ' ', emails: ['ben@example.com'] });

  expect(normalizeContact(entry, 'GB').name).toBe('ben@example.com');
});

it('truncates a long name without splitting a surrogate pair', () => {
  const entry = buildEntry({ name: `${'a'.repeat(79)}😀` });

  expect(normalizeContact(entry, 'GB').name).toBe('a'.repeat(79));
});

it('lists a mobile number before a landline', () => {
  const entry = buildEntry({ phones: ['020 7946 0123', '07400 123456'] });

  expect(normalizeContact(entry, 'GB').phones).toEqual(['+447400123456', '+442079460123']);
});
