import type { AxisTick, HorizontalAxis } from './types';

const NARROW_CHARACTERS = /[\s.,:;'’/()ijl]/;
const WIDE_CHARACTERS = /[mwMW%@\u0900-\u1fff\u2e80-\u{10ffff}]/u;
const MIN_LABEL_GAP = 8;
const MIN_TICK_SPACING = 18;
const MAX_TICK_COUNT = 13;

export interface PositionedLabel {
  label: string;
  /** The centre of the label. */
  x: number;
  width: number;
}

function getCharacterEms(character: string): number {
  if (NARROW_CHARACTERS.test(character)) {
    return 0.34;
  }
  if (WIDE_CHARACTERS.test(character)) {
    return 1;
  }
  return character === character.toLowerCase() ? 0.62 : 0.72;
}

/** SVG text cannot be measured before it is drawn, so this is a generous estimate. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    Array.from(text).reduce((ems, character) => ems + getCharacterEms(character), 0) * fontSize
  );
}

export function truncateToWidth(text: string, maxWidth: number, fontSize: number): string {
  const characters = Array.from(text);
  let truncatedText = text;
  while (characters.length > 0 && estimateTextWidth(truncatedText, fontSize) > maxWidth) {
    characters.pop();
    truncatedText = `${characters.join('').trimEnd()}…`;
  }
  return truncatedText;
}

function removeCollisions(labels: readonly PositionedLabel[]): PositionedLabel[] {
  const keptLabels: PositionedLabel[] = [];
  for (const label of labels) {
    const previous = keptLabels.at(-1);
    if (!previous || label.x - previous.x >= (label.width + previous.width) / 2 + MIN_LABEL_GAP) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}

/** The densest set of `axis` whose labels neither overlap nor leave the range 0 to `chartWidth`. */
export function positionAxisLabels(
  axis: HorizontalAxis,
  getX: (value: number) => number,
  chartWidth: number,
  fontSize: number,
): PositionedLabel[] {
  function positionLabel({ value, label }: AxisTick): PositionedLabel {
    const width = estimateTextWidth(label, fontSize);
    return { label, width, x: Math.max(width / 2, Math.min(getX(value), chartWidth - width / 2)) };
  }

  const plotWidth = getX(axis.domain.end) - getX(axis.domain.start);
  const maxCount = Math.min(MAX_TICK_COUNT, Math.max(4, Math.floor(plotWidth / MIN_TICK_SPACING)));
  const labelSets = axis.listTickSets(maxCount).map(ticks => ticks.map(positionLabel));
  return (
    labelSets.find(labels => removeCollisions(labels).length === labels.length) ??
    removeCollisions(labelSets.at(-1) ?? [])
  );
}
