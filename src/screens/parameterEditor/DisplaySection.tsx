import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { ColorPicker } from '../../components/controls/ColorPicker';
import { Field } from '../../components/controls/Field';
import { Section } from '../../components/Section';
import { useFormatter } from '../../context/formatter';
import { TYPE_CAPABILITIES } from '../../domain/parameterTypes';
import { FormCard } from './FormCard';
import type { FormSectionProps } from './formValues';

export function DisplaySection({ values, onChange }: FormSectionProps) {
  const { t } = useTranslation();
  const { formatAggregationName } = useFormatter();
  const hintsKey = values.type === 'boolean' ? 'booleanAggregationHints' : 'aggregationHints';
  return (
    <Section title={t('editor.sections.display')}>
      <FormCard>
        <Field label={t('editor.aggregation')} hint={t(`editor.${hintsKey}.${values.aggregation}`)}>
          <ChipGroup role="radiogroup" label={t('editor.aggregation')}>
            {TYPE_CAPABILITIES[values.type].aggregations.map(aggregation => (
              <Chip
                key={aggregation}
                role="radio"
                label={formatAggregationName(values, aggregation)}
                isSelected={aggregation === values.aggregation}
                onPress={() => onChange({ aggregation })}
              />
            ))}
          </ChipGroup>
        </Field>
        <ColorPicker color={values.color} onChange={color => onChange({ color })} />
      </FormCard>
    </Section>
  );
}
