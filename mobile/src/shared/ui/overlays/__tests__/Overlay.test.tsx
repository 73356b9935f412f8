import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ThemeRoot } from '../../../theme/ThemeRoot';
import { Overlay } from '../Overlay';
import { OverlayHost } from '../OverlayHost';

function StackedOverlays({ isDialogVisible }) {
  return (
    <ThemeRoot>
      <OverlayHost>
        <Overlay isVisible placement="bottom" onClose={jest.fn()}>
          <Text>Sheet</Text>
          <Overlay isVisible={isDialogVisible} placement="center" onClose={jest.fn()}>
            <Text>Dialog</Text>
          </Overlay>
        </Overlay>
      </OverlayHost>
    </ThemeRoot>
  );
}

it('hides a sheet from screen readers while a dialog covers it', async () => {
  render(<StackedOverlays isDialogVisible />);
  await screen.findByText('Dialog');

  expect(screen.queryByText('Sheet')).toBeNull();
});

it('exposes the sheet again when the dialog closes', async () => {
  render(<StackedOverlays isDialogVisible />);
  await screen.findByText('Dialog');

  screen.rerender(<StackedOverlays isDialogVisible={false} />);

  expect(await screen.findByText('Sheet')).toBeOnTheScreen();
});
