import { sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasTimeAxis } from '../../actions/chartData';
import { Card } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useCatalog } from '../../context/catalog';
import {
  type ChartConfig,
  listChartParameters,
  MAX_CHART_PARAMETERS,
  setChartParameters,
} from '../../domain/chartConfig';
import { isChartable } from '../../domain/parameterTypes';
import { ParameterPickerSheet } from '../shared/ParameterPickerSheet';
import { RangeControl } from '../shared/RangeControl';
import { CreateButton } from '../shared/CreateButton';
import { ComparisonCard } from './ComparisonCard';
import { RangeSummaries } from './RangeSummaries';
import { useComparison } from './useComparison';

interface ChartEditorProps {
  config: ChartConfig;
  onChange(config: ChartConfig): void;
}

function ConfiguredChart({ config, onChange }: ChartEditorProps) {
  const query = useComparison(config);
  return (
    <>
      <RangeControl
        choice={config}
        range={query.data?.range}
        onChange={choice => onChange({ ...config, ...choice, bucket: null })}
      />
      <QueryView query={query}>
        {comparison => (
          <>
            <ComparisonCard
              comparison={comparison}
              onChange={changes => onChange({ ...config, ...changes })}
            />
            {hasTimeAxis(comparison.config.chartType) && <RangeSummaries comparison={comparison} />}
          </>
        )}
      </QueryView>
    </>
  );
}

/** The chart with the controls for its parameters, range and type. */
export function ChartEditor({ config, onChange }: ChartEditorProps) {
  const { t } = useTranslation();
  const { parameters } = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedParameters = listChartParameters(config, parameters);
  const selectedIds = selectedParameters.map(({ id }) => id);

  function selectParameters(parameterIds: string[]): void {
    onChange(setChartParameters(config, parameterIds));
  }

  if (!parameters.some(isChartable)) {
    return (
      <EmptyState
        icon="lineChart"
        title={t('compare.emptyTitle')}
        message={t('compare.emptyMessage')}
      >
        <CreateButton />
      </EmptyState>
    );
  }
  return (
    <>
      {selectedIds.length > 0 ? (
        <>
          <ChipGroup label={t('screens.Parameters')}>
            {selectedParameters.map(({ id, name, color }) => (
              <Chip
                key={id}
                label={name}
                accessibilityLabel={t('compare.removeParameter', { name })}
                dotColor={color}
                trailingIcon="close"
                onPress={() =>
                  selectParameters(selectedIds.filter(selectedId => selectedId !== id))
                }
              />
            ))}
            <Chip
              icon="plus"
              label={t('common.add')}
              accessibilityLabel={t('compare.addParameter')}
              onPress={() => setIsPickerOpen(true)}
            />
          </ChipGroup>
          <ConfiguredChart config={config} onChange={onChange} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="lineChart"
            title={t('compare.noSelectionTitle')}
            message={t('compare.noSelectionMessage')}
          >
            <Button label={t('compare.picker.title')} onPress={() => setIsPickerOpen(true)} />
          </EmptyState>
        </Card>
      )}
      {isPickerOpen && (
        <SheetPortal>
          <ParameterPickerSheet
            parameters={sort(parameters.filter(isChartable), ({ archived }) => archived)}
            selectedIds={selectedIds}
            maxCount={MAX_CHART_PARAMETERS}
            onChange={selectParameters}
            onClose={() => setIsPickerOpen(false)}
          />
        </SheetPortal>
      )}
    </>
  );
}
