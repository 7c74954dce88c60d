import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { ErrorText } from '../../components/ErrorText';
import { StackScreen } from '../../components/Screen';
import { DisplaySection } from './DisplaySection';
import { FormCard } from './FormCard';
import { getTypeChanges } from './formValues';
import { NumberSection } from './NumberSection';
import { OptionsSection } from './OptionsSection';
import { OrganizeSection } from './OrganizeSection';
import { TypePicker } from './TypePicker';
import { useFocusOnError } from './useFocusOnError';
import type { ParameterFormState } from './useParameterForm';

const FIELD_LABEL_KEYS = {
  name: 'editor.name',
  unit: 'editor.unit',
  min: 'editor.min',
  max: 'editor.max',
  options: 'editor.options.title',
} as const;

interface ParameterFormProps {
  title: string;
  form: ParameterFormState;
  hasEntries?: boolean;
  /** A side effect of saving, shown above Save. */
  warning?: string | null;
  /** Above the fields. */
  header?: ReactNode;
  /** Below the fields. */
  children?: ReactNode;
  onSave(): void;
}

export function ParameterForm({
  title,
  form: { values, changeValues, getError },
  hasEntries = false,
  warning = null,
  header,
  children,
  onSave,
}: ParameterFormProps) {
  const { t } = useTranslation();
  const nameRef = useFocusOnError(getError('name'));
  const sectionProps = { values, onChange: changeValues };
  // The keyboard or the footer can cover the message below a field.
  const invalidLabelKey = Object.entries(FIELD_LABEL_KEYS).find(([field]) => getError(field))?.[1];
  const footer = (
    <>
      {invalidLabelKey && (
        <AppText variant="caption" tone="danger">
          {t('editor.checkField', { label: t(invalidLabelKey) })}
        </AppText>
      )}
      <ErrorText message={getError() ?? warning} />
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
  return (
    <StackScreen title={title} dotColor={values.color} footer={footer}>
      {header}
      <FormCard>
        <TextField
          ref={nameRef}
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          value={values.name}
          error={getError('name')}
          onChangeText={name => changeValues({ name })}
        />
        <TypePicker
          selection={values}
          isLocked={hasEntries}
          onChange={selection => changeValues(getTypeChanges(values, selection))}
        />
      </FormCard>
      {values.type === 'number' && (
        <NumberSection {...sectionProps} hasEntries={hasEntries} getError={getError} />
      )}
      {values.type === 'choice' && (
        <OptionsSection {...sectionProps} hasEntries={hasEntries} error={getError('options')} />
      )}
      <DisplaySection {...sectionProps} />
      <OrganizeSection {...sectionProps} />
      {children}
    </StackScreen>
  );
}
