import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { TextField } from '../../components/controls/TextField';
import { OptionRow } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useSubmission } from '../../context/useSubmission';
import { validateNewTarget } from '../../domain/spreadsheet/targets';
import {
  type ColumnPlan,
  type ColumnTarget,
  type NewParameterTarget,
  VALUE_KINDS,
} from '../../domain/spreadsheet/types';
import { joinCaption } from '../../i18n/valueFormat';

const ROLES = ['new', 'existing', 'note', 'ignored'] as const;

interface ColumnSheetProps {
  column: ColumnPlan;
  otherColumns: readonly ColumnPlan[];
  onChangeTarget(columnKey: string, target: ColumnTarget): void;
  onClose(): void;
}

/** Changes what a column becomes. Render it in a `SheetPortal`. */
export function ColumnSheet({ column, otherColumns, onChangeTarget, onClose }: ColumnSheetProps) {
  const { t } = useTranslation();
  const { parameters } = useCatalog();
  const { formatTypeName } = useFormatter();
  const submission = useSubmission();
  const { target } = column;
  const [role, setRole] = useState(target.role);
  const [newTarget, setNewTarget] = useState(target.role === 'new' ? target : column.suggestion);
  const [parameterId, setParameterId] = useState(
    target.role === 'existing' ? target.parameterId : '',
  );

  function changeNewTarget(changes: Partial<NewParameterTarget>): void {
    submission.clearError();
    setNewTarget({ ...newTarget, ...changes });
  }

  function createTarget(): ColumnTarget {
    if (role !== 'new') {
      return role === 'existing' ? { role, parameterId } : { role };
    }
    const otherParameters = [
      ...parameters,
      ...otherColumns.flatMap(other => other.parameter ?? []),
    ];
    return validateNewTarget(
      newTarget,
      otherParameters.map(({ name }) => name),
    );
  }

  async function applyTarget(): Promise<void> {
    onChangeTarget(column.key, createTarget());
    onClose();
  }

  return (
    <Sheet
      title={column.title}
      subtitle={joinCaption(...column.sampleTexts)}
      footer={
        <Button
          label={t('common.apply')}
          disabled={role === 'existing' && parameterId === ''}
          onPress={() => submission.submit(applyTarget)}
        />
      }
      onClose={onClose}
    >
      <Field label={t('spreadsheet.columnSheet.role')}>
        <ChipGroup role="radiogroup" label={t('spreadsheet.columnSheet.role')}>
          {ROLES.filter(option => option !== 'existing' || parameters.length > 0).map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`spreadsheet.columnSheet.roles.${option}`)}
              isSelected={option === role}
              onPress={() => setRole(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      {role === 'new' && (
        <>
          <TextField
            label={t('spreadsheet.columnSheet.name')}
            value={newTarget.name}
            error={submission.getError('name')}
            onChangeText={name => changeNewTarget({ name })}
          />
          <Field label={t('spreadsheet.columnSheet.type')}>
            <ChipGroup role="radiogroup" label={t('spreadsheet.columnSheet.type')}>
              {VALUE_KINDS.map(kind => (
                <Chip
                  key={kind}
                  role="radio"
                  label={t(`format.parameterType.${kind}`)}
                  isSelected={kind === newTarget.kind}
                  onPress={() => changeNewTarget({ kind })}
                />
              ))}
            </ChipGroup>
          </Field>
          {newTarget.kind === 'number' && (
            <TextField
              label={t('spreadsheet.columnSheet.unit')}
              hint={t('spreadsheet.columnSheet.unitHint')}
              value={newTarget.unit ?? ''}
              error={submission.getError('unit')}
              autoCapitalize="none"
              onChangeText={unit => changeNewTarget({ unit })}
            />
          )}
        </>
      )}
      {role === 'existing' && (
        <Field
          label={t('spreadsheet.columnSheet.parameter')}
          hint={t('spreadsheet.columnSheet.unitHint')}
        >
          <View role="radiogroup" aria-label={t('spreadsheet.columnSheet.parameter')}>
            {parameters.map(parameter => (
              <OptionRow
                key={parameter.id}
                role="radio"
                label={parameter.name}
                description={joinCaption(formatTypeName(parameter), parameter.unit)}
                dotColor={parameter.color}
                isSelected={parameter.id === parameterId}
                onPress={() => setParameterId(parameter.id)}
              />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}
