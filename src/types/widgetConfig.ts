export const WIDGET_DISPLAYS = ['latest', 'todayTotal'] as const;
export type WidgetDisplay = (typeof WIDGET_DISPLAYS)[number];

export interface WidgetConfig {
  id: string;
  parameterId: string;
  display: WidgetDisplay;
  updatedAt: number;
}
