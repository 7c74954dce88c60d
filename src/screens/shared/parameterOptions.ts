import type { SelectOption } from '../../components/sheets/OptionSheet';
import type { Parameter } from '../../types';

export function listParameterOptions(parameters: readonly Parameter[]): SelectOption<string>[] {
  return parameters.map(({ id, name, color }) => ({ value: id, label: name, dotColor: color }));
}
