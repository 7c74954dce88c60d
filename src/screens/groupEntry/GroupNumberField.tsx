import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { createThemedStyles } from '../../context/theme';
import { RADIUS, SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { KeypadInput } from '../shared/entryForm/KeypadInput';
import type { EntryForm } from '../shared/entryForm/useEntryForm';
import { useNumberHint } from '../shared/entryForm/useNumberHint';

interface GroupNumberFieldProps {
  form: EntryForm;
  parameter: Parameter;
  onSubmit(): void;
}

export function GroupNumberField({ form, parameter, onSubmit }: GroupNumberFieldProps) {
  const styles = useStyles();
  const hint = useNumberHint(parameter, form.getDraft(parameter).text);
  const error = form.getError(parameter.id);
  const isActive = form.keypadParameter?.id === parameter.id;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyBold">{parameter.name}</AppText>
          {hint ? (
            <AppText variant="caption" tone="quiet">
              {hint}
            </AppText>
          ) : null}
        </View>
        <View
          style={[styles.box, isActive && styles.activeBox, error !== null && styles.invalidBox]}
        >
          <KeypadInput
            form={form}
            parameter={parameter}
            aria-label={parameter.name}
            maxFontSizeMultiplier={1.3}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
          {parameter.unit ? (
            <AppText variant="caption" tone="quiet" numberOfLines={1} style={styles.unit}>
              {parameter.unit}
            </AppText>
          ) : null}
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  labels: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    width: '52%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  activeBox: { borderColor: palette.action },
  invalidBox: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: 22,
    fontWeight: '700',
    textAlign: 'right',
  },
  unit: { minWidth: 40, maxWidth: '45%' },
}));
