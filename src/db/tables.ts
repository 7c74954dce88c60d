import type {
  ChartPreset,
  DashboardCard,
  Goal,
  Group,
  Parameter,
  Reminder,
  Tag,
  WidgetConfig,
} from '../types';
import { type ColumnEncodings, defineRecordTable } from './recordTable';

export const parameterTable = defineRecordTable<Parameter>('parameters', 'sortOrder, rowid', {
  id: 'plain',
  name: 'plain',
  type: 'plain',
  unit: 'plain',
  min: 'plain',
  max: 'plain',
  decimals: 'plain',
  duration: 'boolean',
  options: 'json',
  aggregation: 'plain',
  color: 'plain',
  groupId: 'plain',
  archived: 'boolean',
  sortOrder: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});

const GROUP_AND_TAG_COLUMNS: ColumnEncodings<Group> = {
  id: 'plain',
  name: 'plain',
  color: 'plain',
  sortOrder: 'plain',
  updatedAt: 'plain',
};

export const groupTable = defineRecordTable<Group>(
  'groups',
  'sortOrder, rowid',
  GROUP_AND_TAG_COLUMNS,
);

export const tagTable = defineRecordTable<Tag>('tags', 'sortOrder, rowid', GROUP_AND_TAG_COLUMNS);

export const goalTable = defineRecordTable<Goal>('goals', 'rowid', {
  id: 'plain',
  parameterId: 'plain',
  comparison: 'plain',
  target: 'plain',
  period: 'plain',
  startDate: 'plain',
  endDate: 'plain',
  active: 'boolean',
  updatedAt: 'plain',
});

export const reminderTable = defineRecordTable<Reminder>('reminders', 'time, rowid', {
  id: 'plain',
  parameterId: 'plain',
  groupId: 'plain',
  time: 'plain',
  weekdays: 'json',
  enabled: 'boolean',
  notificationIds: 'json',
  updatedAt: 'plain',
});

export const dashboardCardTable = defineRecordTable<DashboardCard>(
  'dashboardCards',
  'position, rowid',
  {
    id: 'plain',
    parameterId: 'plain',
    kind: 'plain',
    period: 'plain',
    position: 'plain',
    updatedAt: 'plain',
  },
);

export const chartPresetTable = defineRecordTable<ChartPreset>('chartPresets', 'rowid', {
  id: 'plain',
  name: 'plain',
  parameterIds: 'json',
  colors: 'json',
  chartType: 'plain',
  rangeDays: 'plain',
  startDate: 'plain',
  endDate: 'plain',
  bucket: 'plain',
  hourlyMetric: 'plain',
  legendPosition: 'plain',
  updatedAt: 'plain',
});

export const widgetConfigTable = defineRecordTable<WidgetConfig>('widgetConfigs', 'rowid', {
  id: 'plain',
  parameterId: 'plain',
  display: 'plain',
  updatedAt: 'plain',
});
