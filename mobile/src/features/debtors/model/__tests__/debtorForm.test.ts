import { formatWithMask } from 'react-native-mask-input';

import { createPhoneMask } from '../debtorForm';

describe('createPhoneMask', () => {
  it.each([
    ['02079460123', 'GB', '020 7946 0123'],
    ['2025550123', 'US', '202 555 0123'],
    ['202', 'US', '202'],
    ['+442079460123', 'US', '+44 20 7946 0123'],
    ['+44 (0)20 7946 0123', 'US', '+44 (0)20 7946 0123'],
    ['+', null, '+'],
  ])('formats %j in region %s as %j', (text, regionCode, expected) => {
    expect(formatWithMask({ text, mask: createPhoneMask(text, '', regionCode) }).masked).toBe(
      expected,
    );
  });

  it.each(['020 746 0123', '020 79946 0123', '0207946 0123'])(
    'does not regroup %j after an edit in the middle',
    (text) => {
      const mask = createPhoneMask(text, '020 7946 0123', 'GB');

      expect(formatWithMask({ text, mask }).masked).toBe(text);
    },
  );
});
