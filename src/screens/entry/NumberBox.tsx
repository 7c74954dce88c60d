import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { RADIUS, SPACE, TEXT_STYLES } from '../../theme';
import type { Parameter } from '../../types';
import { KeypadInput } from '../shared/entryForm/KeypadInput';
import type { EntryForm } from '../shared/entryForm/useEntryForm';
import { useNumberHint } from '../shared/entryForm/useNumberHint';

const MAX_LARGE_TEXT_LENGTH = 7;
const MAX_FONT_SCALE = 1.1;

interface NumberBoxProps {
  form: EntryForm;
  parameter: Parameter;
  onSubmit(): void;
}

/** The large number field, with its unit beside it and its hint or error below. */
export function NumberBox({ form, parameter, onSubmit }: NumberBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { text } = form.getDraft(parameter);
  const hint = useNumberHint(parameter, text);
  const error = form.getError('value');
  const digitStyle = [styles.digits, text.length > MAX_LARGE_TEXT_LENGTH && styles.smallDigits];
  const digitProps = { variant: 'display', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <View style={[styles.box, error !== null && styles.invalidBox]}>
      <View>
        <KeypadInput
          form={form}
          parameter={parameter}
          aria-label={t('entry.value')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onSubmitEditing={onSubmit}
          style={[styles.input, digitStyle]}
        />
        {/* An invisible copy of the centred text positions the placeholder and the unit. */}
        <View aria-hidden style={styles.overlay}>
          <AppText {...digitProps} tone="quiet" style={[digitStyle, styles.placeholder]}>
            {text === '' ? formatNumber(0) : null}
          </AppText>
          <AppText {...digitProps} numberOfLines={1} style={[digitStyle, styles.textCopy]}>
            {text}
          </AppText>
          <AppText tone="quiet" numberOfLines={1} style={styles.unit}>
            {parameter.unit}
          </AppText>
        </View>
      </View>
      <View style={styles.caption}>
        <ErrorText message={error} />
        {error === null && (
          <AppText variant="caption" tone="quiet" isCentered>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  box: {
    padding: SPACE.sm,
    paddingTop: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  invalidBox: { borderColor: palette.danger },
  input: { minHeight: 60, textAlign: 'center' },
  digits: { fontSize: 46, fontWeight: '700', letterSpacing: 0 },
  smallDigits: { fontSize: TEXT_STYLES.value.fontSize },
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  placeholder: { flex: 1, textAlign: 'right' },
  textCopy: { flexShrink: 1, opacity: 0 },
  unit: { flex: 1, paddingTop: SPACE.lg },
  caption: { alignItems: 'center', minHeight: TEXT_STYLES.caption.lineHeight },
}));
