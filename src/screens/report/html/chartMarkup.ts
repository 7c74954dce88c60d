import { describeChart } from '../../../components/charts/builders/descriptions';
import { listChartShapes } from '../../../components/charts/geometry/chartShapes';
import { computeChartLayout } from '../../../components/charts/geometry/layout';
import type { ChartSpec, Shape } from '../../../components/charts/geometry/types';
import { LIGHT_PALETTE } from '../../../theme';
import { createMarkup, type Markup } from './markup';

const CHART_SIZE = { width: 680, height: 136 };

function renderShape(shape: Shape): Markup | null {
  switch (shape.kind) {
    case 'path':
      return createMarkup('path', {
        d: shape.d,
        fill: shape.fill ?? 'none',
        opacity: shape.opacity,
        stroke: shape.stroke,
        'stroke-width': shape.strokeWidth,
        'stroke-dasharray': shape.strokeDasharray,
      });
    case 'text':
      return createMarkup(
        'text',
        {
          x: shape.x,
          y: shape.y,
          fill: shape.fill,
          'font-size': shape.fontSize,
          'text-anchor': shape.textAnchor,
        },
        shape.text,
      );
    case 'gradient':
      // The area below a line is decoration that printers render as noise.
      return null;
  }
}

export function renderChart(spec: ChartSpec): Markup {
  const layout = computeChartLayout(spec, CHART_SIZE);
  return createMarkup(
    'svg',
    {
      viewBox: `0 0 ${layout.width} ${layout.height}`,
      role: 'img',
      'aria-label': describeChart(spec),
    },
    listChartShapes(layout, LIGHT_PALETTE).map(renderShape),
  );
}
