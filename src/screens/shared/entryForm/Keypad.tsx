import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { useFormatter } from '../../../context/formatter';
import { useServices } from '../../../context/services';
import { createThemedStyles } from '../../../context/theme';
import type { NumberRules } from '../../../domain/entryValue';
import type { KeypadKey } from '../../../domain/keypad';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_GAP = 6;
const TALL_KEY_HEIGHT = 54;
const MIN_TALL_WINDOW_HEIGHT = 700;

interface KeypadProps {
  rules: NumberRules;
  onPressKey(key: KeypadKey): void;
}

export const Keypad = memo(function NumberKeypad({ rules, onPressKey }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { decimalMark } = useFormatter().marks;
  const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isWindowTall && styles.tallKey];
  const allowsNegative = rules.min === null || rules.min < 0;
  const separatorKey = rules.duration
    ? ({ kind: 'colon', character: ':' } as const)
    : ({ kind: 'decimalMark', character: decimalMark } as const);

  function pressKey(key: KeypadKey): void {
    haptics?.trigger('selection');
    onPressKey(key);
  }

  function renderKey(key: KeypadKey, text: string, label: string) {
    return (
      <Touchable label={label} onPress={() => pressKey(key)} style={keyStyle}>
        <AppText
          variant="subheading"
          maxFontSizeMultiplier={1.3}
          style={key.kind !== 'sign' && styles.keyText}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  function renderDigit(character: string) {
    return (
      <View key={character} style={styles.cell}>
        {renderKey({ kind: 'digit', character }, character, character)}
      </View>
    );
  }

  return (
    <View role="group" aria-label={t('entry.keypad.label')} style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell}>
          {allowsNegative &&
            renderKey({ kind: 'sign' }, t('entry.keypad.signSymbol'), t('entry.keypad.sign'))}
          {renderKey(separatorKey, separatorKey.character, t(`entry.keypad.${separatorKey.kind}`))}
        </View>
        {renderDigit('0')}
        <View style={styles.cell}>
          <Touchable
            label={t('entry.keypad.backspace')}
            onPress={() => pressKey({ kind: 'backspace' })}
            onLongPress={() => pressKey({ kind: 'clear' })}
            style={keyStyle}
          >
            <Icon name="backspace" size={24} tone="strong" />
          </Touchable>
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(palette => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  cell: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: palette.control,
  },
  tallKey: { minHeight: TALL_KEY_HEIGHT },
  keyText: { fontSize: 22, lineHeight: 28 },
}));
