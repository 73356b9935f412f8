export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, panel: 16, card: 24, capsule: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Enlarges Paper's 40-point button inside a text input. */
export const INPUT_BUTTON_STYLE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
