import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { usePalette } from '../../context/theme';
import { PRESET_COLORS } from '../../domain/colors';
import { getReadableColor, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { ColorDot } from '../ColorDot';
import { Icon } from '../icons/Icon';
import { Chip } from './Chip';
import { Field } from './Field';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  label?: string;
  color: string;
  /** Receives `#RRGGBB`. */
  onChange(color: string): void;
}

export function ColorPicker({ label, color, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [hexText, setHexText] = useState<string | null>(null);
  const presetNames = t('common.color.presetNames', { returnObjects: true });
  const isCustom = !PRESET_COLORS.some(preset => tinycolor.equals(preset, color));
  const fieldLabel = label ?? t('common.color.label');

  function selectPreset(preset: string): void {
    setHexText(null);
    onChange(preset);
  }

  function changeHexText(text: string): void {
    setHexText(text);
    if (tinycolor(text).isValid()) {
      onChange(tinycolor(text).toHexString().toUpperCase());
    }
  }

  return (
    <Field label={fieldLabel}>
      <View role="radiogroup" aria-label={fieldLabel} style={styles.swatches}>
        {PRESET_COLORS.map((preset, index) => {
          const isSelected = tinycolor.equals(preset, color);
          return (
            <Touchable
              key={preset}
              role="radio"
              label={presetNames[index] ?? preset}
              aria-checked={isSelected}
              onPress={() => selectPreset(preset)}
              style={styles.touchArea}
            >
              <View style={[styles.swatch, { backgroundColor: getReadableColor(preset, palette) }]}>
                {isSelected && <Icon name="check" size={18} tone="onAction" />}
              </View>
            </Touchable>
          );
        })}
        <View style={styles.custom}>
          <Chip
            role="radio"
            icon="edit"
            label={t('common.color.custom')}
            isSelected={isCustom}
            onPress={() => setHexText(color)}
          />
          {isCustom && <ColorDot color={color} size={16} />}
        </View>
      </View>
      {hexText !== null && (
        <TextField
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('common.color.hexLabel')}
          value={hexText}
          error={tinycolor(hexText).isValid() ? null : t('common.color.invalidHex')}
          onChangeText={changeHexText}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // Eight touch areas do not fit in a phone's row, so they form a grid of five columns.
  swatches: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 360, marginHorizontal: -SPACE.sm },
  touchArea: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '20%',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  custom: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginLeft: SPACE.md },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
  },
});
