import { replaceEqualDeep } from '@tanstack/query-core';
import { useState } from 'react';
import type { ActionContext } from '../../actions/actionContext';
import type { ParameterInput } from '../../actions/parameters';
import { useFormatter } from '../../context/formatter';
import { useGoBack } from '../../context/useGoBack';
import { useSubmission } from '../../context/useSubmission';
import { type FormValues, parseFormValues } from './formValues';

type SaveTask = (context: ActionContext, input: ParameterInput) => Promise<void>;

export function useParameterForm(createInitialValues: () => FormValues) {
  const { marks } = useFormatter();
  const goBack = useGoBack();
  const { submit, isPending, getError, clearError } = useSubmission();
  const [initialValues, setInitialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);

  function changeValues(changes: Partial<FormValues>): void {
    clearError();
    setValues(previous => ({ ...previous, ...changes }));
  }

  /** Fills the form with values that do not count as unsaved input. */
  function resetValues(newValues: FormValues): void {
    setInitialValues(newValues);
    changeValues(newValues);
  }

  /** Closes the screen when `saveTask` succeeds. */
  function submitValues(saveTask: SaveTask): void {
    clearError();
    submit(async context => {
      await saveTask(context, parseFormValues(values, marks));
      context.services.haptics?.trigger('success');
      goBack();
    });
  }

  const hasUnsavedChanges = !isPending && replaceEqualDeep(initialValues, values) !== initialValues;
  return { values, hasUnsavedChanges, getError, changeValues, resetValues, submitValues };
}

export type ParameterFormState = ReturnType<typeof useParameterForm>;
