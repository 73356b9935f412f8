import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { pressButton } from '../../../../test/interactions';
import { createI18n } from '../../../shared/i18n/createI18n';
import { ThemeRoot } from '../../../shared/theme/ThemeRoot';
import { CrashBoundary } from '../CrashBoundary';

it('shows a failure screen after a render error and recovers on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <I18nextProvider i18n={createI18n()}>
      <ThemeRoot>
        <CrashBoundary>
          <Content />
        </CrashBoundary>
      </ThemeRoot>
    </I18nextProvider>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
