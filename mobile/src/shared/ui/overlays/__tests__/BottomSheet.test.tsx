import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../../../i18n/createI18n';
import { ThemeRoot } from '../../../theme/ThemeRoot';
import { RemainingInsets } from '../../layout/RemainingInsets';
import { BottomSheet } from '../BottomSheet';
import { OverlayHost } from '../OverlayHost';

it('pads a sheet by the bottom inset that its screen has consumed', async () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeRoot>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
          <OverlayHost>
            <RemainingInsets isBottomConsumed>
              <BottomSheet isVisible title="Contacts" onClose={jest.fn()} />
            </RemainingInsets>
          </OverlayHost>
        </SafeAreaInsetsContext>
      </ThemeRoot>
    </I18nextProvider>,
  );

  expect(await screen.findByLabelText('Contacts')).toHaveStyle({ paddingBottom: 42 });
});
