import { getMean, getMedian, getSum } from '../statistics';
import type { TextBox } from '../textBox';

/** The boxes of one printed line, from left to right. */
export type BoxRow = TextBox[];

/** In box heights. */
const MAX_ROW_OFFSET = 0.6;
/** In box heights. The detector pads each box, so neighbours in a row may overlap. */
const MAX_HORIZONTAL_OVERLAP = 1;
/** In box heights: the vertical distance at which a box's influence on a slope is halved. */
const SLOPE_RADIUS = 2;

/**
 * Groups boxes into rows from top to bottom, following the local slope of the text. Rows are assumed
 * to end `rightEdgeOffset` box heights lower than that slope predicts.
 */
export function groupRows(boxes: readonly TextBox[], rightEdgeOffset: number): BoxRow[] {
  const levelBoxes = removeSlope(boxes, rightEdgeOffset);
  const rowByBox = new Map(levelBoxes.map((box) => [box, [box]]));

  for (const [first, second] of findAlignedPairs(levelBoxes)) {
    const firstRow = rowByBox.get(first) ?? [];
    const secondRow = rowByBox.get(second) ?? [];
    if (firstRow !== secondRow && canMergeRows(firstRow, secondRow)) {
      const mergedRow = [...firstRow, ...secondRow];
      mergedRow.forEach((box) => rowByBox.set(box, mergedRow));
    }
  }

  return [...new Set(rowByBox.values())]
    .map((row) => row.toSorted((left, right) => left.centerX - right.centerX))
    .toSorted((upper, lower) => getRowY(upper) - getRowY(lower));
}

/** Moves each box to the y at which its line crosses the middle of the receipt. */
function removeSlope(boxes: readonly TextBox[], rightEdgeOffset: number): TextBox[] {
  const centerXs = boxes.map(({ centerX }) => centerX);
  const middleX = getMean(centerXs);
  const textWidth = Math.max(Math.max(...centerXs) - Math.min(...centerXs), 1);
  const extraSlope = (rightEdgeOffset * getMedian(boxes.map(({ height }) => height))) / textWidth;
  return boxes.map((box) => ({
    ...box,
    centerY: box.centerY - (getLocalSlope(box, boxes) + extraSlope) * (box.centerX - middleX),
  }));
}

/** A short box's own slope is noisy, so long and near boxes weigh most. */
function getLocalSlope(box: TextBox, boxes: readonly TextBox[]): number {
  function getWeight(other: TextBox): number {
    const distance = (other.centerY - box.centerY) / (box.height * SLOPE_RADIUS);
    return (other.width / other.height) ** 2 / (1 + distance ** 2);
  }
  return (
    getSum(boxes.map((other) => other.slope * getWeight(other))) / getSum(boxes.map(getWeight))
  );
}

/** Returns the best aligned pairs first. */
function findAlignedPairs(boxes: readonly TextBox[]): [TextBox, TextBox][] {
  return boxes
    .flatMap((first, index) =>
      boxes
        .slice(index + 1)
        .filter((second) => getRowOffset(first, second) < MAX_ROW_OFFSET)
        .map((second): [TextBox, TextBox] => [first, second]),
    )
    .toSorted((left, right) => getRowOffset(...left) - getRowOffset(...right));
}

function getRowOffset(first: TextBox, second: TextBox): number {
  return Math.abs(first.centerY - second.centerY) / getMean([first.height, second.height]);
}

function canMergeRows(firstRow: BoxRow, secondRow: BoxRow): boolean {
  return firstRow.every((first) => secondRow.every((second) => !areStacked(first, second)));
}

function areStacked(first: TextBox, second: TextBox): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlap > Math.min(first.height, second.height) * MAX_HORIZONTAL_OVERLAP;
}

function getRowY(row: BoxRow): number {
  return getMean(row.map(({ centerY }) => centerY));
}
