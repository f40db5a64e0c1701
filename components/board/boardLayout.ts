import clamp from "lodash/clamp";

import { SPACING } from "@/constants/theme";
import { estimateTextWidth } from "@/lib/names/shortLabels";

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 44;
export const COLUMN_GAP = SPACING.md;

// These sizes are in em.
const ROW_HEIGHT = 2;
const TWO_LINE_ROW_HEIGHT = 2.8;
export const LOCATION_WIDTH = 2.5;
const ROW_PADDING_WIDTH = 0.6;
/** A longer label wraps or is shortened, and does not make the text of every row smaller. */
const MAX_FITTED_LABEL_WIDTH = 6;

/** Two lines hold less than twice the text of one, because they break between words. */
const TWO_LINE_CAPACITY_RATIO = 1.6;

export interface BoardLayout {
  columnCount: number;
  /** Includes the system font scale. */
  fontSize: number;
  rowHeight: number;
  /** The width available to a label, in em. */
  labelWidth: number;
}

interface BoardArea {
  width: number;
  height: number;
  fontScale: number;
}

/** One or two columns, with the largest text that shows every label without scrolling. */
export function getBoardLayout(
  labels: string[],
  { width, height, fontScale }: BoardArea,
): BoardLayout {
  const minFontSize = MIN_FONT_SIZE * Math.max(1, fontScale);
  const fixedWidth = LOCATION_WIDTH + ROW_PADDING_WIDTH;
  const longestWidth = Math.max(...labels.map(estimateTextWidth));
  const fittedWidth = Math.min(MAX_FITTED_LABEL_WIDTH, longestWidth);

  const [oneColumn, twoColumns] = [1, 2].map((columnCount) => {
    const columnWidth = (width - COLUMN_GAP * (columnCount - 1)) / columnCount;
    const rowCount = Math.ceil(labels.length / columnCount);
    const fittedSize = Math.min(
      height / rowCount / ROW_HEIGHT,
      columnWidth / (fittedWidth + fixedWidth),
    );
    const fontSize = clamp(Math.floor(fittedSize), minFontSize, MAX_FONT_SIZE);
    const lineWidth = columnWidth / fontSize - fixedWidth;
    const hasTwoLines =
      longestWidth > lineWidth && rowCount * fontSize * TWO_LINE_ROW_HEIGHT <= height;
    return {
      columnCount,
      fontSize,
      lineWidth,
      rowHeight: fontSize * (hasTwoLines ? TWO_LINE_ROW_HEIGHT : ROW_HEIGHT),
      labelWidth: lineWidth * (hasTwoLines ? TWO_LINE_CAPACITY_RATIO : 1),
    };
  });
  const prefersTwoColumns =
    twoColumns.lineWidth >= fittedWidth && twoColumns.fontSize >= oneColumn.fontSize;
  return prefersTwoColumns ? twoColumns : oneColumn;
}
