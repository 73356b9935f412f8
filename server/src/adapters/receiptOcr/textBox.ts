/** A recognized text segment of an upright image. Lengths are in pixels; y increases downwards. */
export type TextBox = {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** The baseline's change in y per unit of x. */
  slope: number;
};
