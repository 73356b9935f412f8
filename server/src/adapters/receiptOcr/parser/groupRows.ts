import { getMean, getMedian, getSum } from '../statistics';
import type { TextBox } from '../textBox';

/** The boxes of one printed line, from left to right. */
export type BoxRow = TextBox[];

/** The maximum vertical distance between two boxes of one row, in box heights. */
const MAX_ROW_OFFSET = 0.6;
/** The maximum overlap of two boxes of one row, in box heights. The detector pads each box. */
const MAX_HORIZONTAL_OVERLAP = 1;
/** The vertical distance, in box heights, at which a box's weight in `getLocalSlope` is halved. */
const SLOPE_RADIUS = 2;

/**
 * Groups boxes into rows from top to bottom, following the local slope of the text. Rows are assumed
 * to end `rightEdgeOffset` box heights lower than that slope predicts.
 */
export function groupRows(boxes: readonly TextBox[], rightEdgeOffset: number): BoxRow[] {
  const deskewedBoxes = deskewBoxes(boxes, rightEdgeOffset);
  const rowByBox = new Map(deskewedBoxes.map((box) => [box, [box]]));

  for (const [firstBox, secondBox] of findAlignedPairs(deskewedBoxes)) {
    const firstRow = rowByBox.get(firstBox) ?? [];
    const secondRow = rowByBox.get(secondBox) ?? [];
    if (firstRow !== secondRow && canMergeRows(firstRow, secondRow)) {
      const mergedRow = [...firstRow, ...secondRow];
      mergedRow.forEach((box) => rowByBox.set(box, mergedRow));
    }
  }

  return [...new Set(rowByBox.values())]
    .map((row) => row.toSorted((left, right) => left.centerX - right.centerX))
    .toSorted((upper, lower) => getRowY(upper) - getRowY(lower));
}

/** Sets each box's `centerY` to the y at which its baseline crosses `middleX`. */
function deskewBoxes(boxes: readonly TextBox[], rightEdgeOffset: number): TextBox[] {
  const centerXs = boxes.map(({ centerX }) => centerX);
  const middleX = getMean(centerXs);
  const textWidth = Math.max(Math.max(...centerXs) - Math.min(...centerXs), 1);
  const extraSlope = (rightEdgeOffset * getMedian(boxes.map(({ height }) => height))) / textWidth;
  return boxes.map((box) => ({
    ...box,
    centerY: box.centerY - (getLocalSlope(box, boxes) + extraSlope) * (box.centerX - middleX),
  }));
}

/** Returns the mean `slope` of `boxes`, weighted by aspect ratio and by proximity to `box`. */
function getLocalSlope(box: TextBox, boxes: readonly TextBox[]): number {
  function getWeight(otherBox: TextBox): number {
    const distance = (otherBox.centerY - box.centerY) / (box.height * SLOPE_RADIUS);
    return (otherBox.width / otherBox.height) ** 2 / (1 + distance ** 2);
  }
  return (
    getSum(boxes.map((otherBox) => otherBox.slope * getWeight(otherBox))) /
    getSum(boxes.map(getWeight))
  );
}

/** Returns the pairs within `MAX_ROW_OFFSET`, sorted by ascending offset. */
function findAlignedPairs(boxes: readonly TextBox[]): [TextBox, TextBox][] {
  return boxes
    .flatMap((firstBox, index) =>
      boxes
        .slice(index + 1)
        .filter((secondBox) => getRowOffset(firstBox, secondBox) < MAX_ROW_OFFSET)
        .map((secondBox): [TextBox, TextBox] => [firstBox, secondBox]),
    )
    .toSorted((left, right) => getRowOffset(...left) - getRowOffset(...right));
}

function getRowOffset(firstBox: TextBox, secondBox: TextBox): number {
  return (
    Math.abs(firstBox.centerY - secondBox.centerY) / getMean([firstBox.height, secondBox.height])
  );
}

function canMergeRows(firstRow: BoxRow, secondRow: BoxRow): boolean {
  return firstRow.every((firstBox) =>
    secondRow.every((secondBox) => !overlapHorizontally(firstBox, secondBox)),
  );
}

function overlapHorizontally(firstBox: TextBox, secondBox: TextBox): boolean {
  const overlap =
    (firstBox.width + secondBox.width) / 2 - Math.abs(firstBox.centerX - secondBox.centerX);
  return overlap > Math.min(firstBox.height, secondBox.height) * MAX_HORIZONTAL_OVERLAP;
}

function getRowY(row: BoxRow): number {
  return getMean(row.map(({ centerY }) => centerY));
}
