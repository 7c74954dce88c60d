import type { StyleProp, ViewStyle } from 'react-native';
import { getQuickValues } from '../../../domain/quickValues';
import type { Parameter } from '../../../types';
import { QuickValueButtons } from '../QuickValueButtons';

interface OptionButtonsProps {
  parameter: Parameter;
  /** The selected value as the form holds it. */
  text: string;
  buttonStyle?: StyleProp<ViewStyle>;
  onSelect(text: string): void;
}

/** The radio buttons of a yes/no, rating or choice field. */
export function OptionButtons({ parameter, text, buttonStyle, onSelect }: OptionButtonsProps) {
  const quickValues = getQuickValues(parameter);
  return (
    quickValues && (
      <QuickValueButtons
        role="radio"
        parameter={parameter}
        quickValues={quickValues}
        selectedValue={quickValues.values.find(value => String(value) === text)}
        buttonStyle={buttonStyle}
        onSelect={value => onSelect(String(value))}
      />
    )
  );
}
