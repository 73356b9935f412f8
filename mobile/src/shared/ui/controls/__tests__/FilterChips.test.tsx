import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../../i18n/createI18n';
import { ThemeRoot } from '../../../theme/ThemeRoot';
import { FilterChips } from '../FilterChips';

async function renderChips({ viewportWidth, contentWidth }) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeRoot>
        <FilterChips label="Filter" options={[]} value="all" onChange={jest.fn()} />
      </ThemeRoot>
    </I18nextProvider>,
  );
  const chips = await screen.findByLabelText('Filter');

  fireEvent(chips, 'layout', { nativeEvent: { layout: { width: viewportWidth } } });
  fireEvent(chips, 'contentSizeChange', contentWidth);
}

it('shows an arrow if the chips overflow', async () => {
  await renderChips({ viewportWidth: 320, contentWidth: 900 });

  expect(screen.getByRole('button', { name: 'More filters' })).toBeOnTheScreen();
});

it('shows no arrow if the chips fit', async () => {
  await renderChips({ viewportWidth: 320, contentWidth: 320 });

  expect(screen.queryByRole('button', { name: 'More filters' })).toBeNull();
});
