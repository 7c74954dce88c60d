export const PRESET_COLORS = [
  '#8DC28A',
  '#5B9BF0',
  '#E8845C',
  '#B57AE0',
  '#4ECDC4',
  '#E0697E',
  '#D9B84A',
  '#8FA6BC',
] as const;

/** Cycles through the presets, so that consecutive indexes get different colours. */
export function getPresetColor(index: number): string {
  return PRESET_COLORS[index % PRESET_COLORS.length] ?? PRESET_COLORS[0];
}
