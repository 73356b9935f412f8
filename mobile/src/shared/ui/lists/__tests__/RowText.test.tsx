import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ThemeRoot } from '../../../theme/ThemeRoot';
import { RowText } from '../RowText';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

it.each([
  ['Ana Ruiz', 2],
  ['Max Featherstonehaugh', 1.2],
  ['Wolfeschlegelsteinhausenbergerdorff', 1],
])('limits the font scale of the title %s to %d', async (title, expectedScale) => {
  render(<RowText title={title} />, { wrapper: ThemeRoot });

  expect((await screen.findByText(title)).props.maxFontSizeMultiplier).toBeCloseTo(expectedScale);
});

it.each([
  ['+44 20 7946 0123', 2],
  ['ana.ruiz@example.com', 1],
])('limits the line count of the subtitle %s to %d', async (subtitle, expectedLineCount) => {
  render(<RowText title="Ana Ruiz" subtitle={subtitle} />, { wrapper: ThemeRoot });

  expect(await screen.findByText(subtitle)).toHaveProp('numberOfLines', expectedLineCount);
});
