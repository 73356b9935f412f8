import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True if `fontScale` leaves a row too little width for two columns of text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
