import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../components/controls/NumberField';
import { SegmentedField } from '../../components/controls/SegmentedControl';
import { TextField } from '../../components/controls/TextField';
import { Section } from '../../components/Section';
import type { Submission } from '../../context/useSubmission';
import { MAX_DECIMALS } from '../../domain/decimal';
import { SPACE } from '../../theme';
import { FormCard } from './FormCard';
import type { FormSectionProps } from './formValues';
import { useFocusOnError } from './useFocusOnError';

const DECIMAL_COUNTS = Array.from({ length: MAX_DECIMALS + 1 }, (_, count) => count);
const BOUND_FIELDS = ['min', 'max'] as const;

interface NumberSectionProps extends FormSectionProps, Pick<Submission, 'getError'> {
  hasEntries: boolean;
}

export function NumberSection({ values, hasEntries, getError, onChange }: NumberSectionProps) {
  const { t } = useTranslation();
  const inputRefs = {
    unit: useFocusOnError(getError('unit')),
    min: useFocusOnError(getError('min')),
    max: useFocusOnError(getError('max')),
  };
  return (
    <Section title={t('editor.sections.values')}>
      <FormCard footnote={hasEntries ? t('editor.newInputOnly') : null}>
        {!values.duration && (
          <>
            <TextField
              ref={inputRefs.unit}
              autoCapitalize="none"
              autoCorrect={false}
              label={t('editor.unit')}
              placeholder={t('editor.unitPlaceholder')}
              value={values.unit}
              error={getError('unit')}
              onChangeText={unit => onChange({ unit })}
            />
            <SegmentedField
              label={t('editor.decimals')}
              options={DECIMAL_COUNTS.map(count => ({
                value: count,
                label: String(count),
                accessibilityLabel: t('editor.decimalsOption', { count }),
              }))}
              value={values.decimals}
              onChange={decimals => onChange({ decimals })}
            />
          </>
        )}
        <View style={styles.bounds}>
          {BOUND_FIELDS.map(field => (
            <NumberField
              key={field}
              ref={inputRefs[field]}
              isDuration={values.duration}
              label={t(`editor.${field}`)}
              placeholder={t('editor.noBound')}
              value={values[field]}
              error={getError(field)}
              style={styles.bound}
              onChangeText={text => onChange({ [field]: text })}
            />
          ))}
        </View>
      </FormCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: SPACE.md },
  bound: { flex: 1 },
});
