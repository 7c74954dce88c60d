import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useFormatter } from '../../../context/formatter';
import { useServices } from '../../../context/services';
import { useSubmission } from '../../../context/useSubmission';
import { type EntryTime, getDefaultEntryTime } from '../../../domain/entryTime';
import {
  applyKeypadKey,
  createValueDraft,
  type KeypadKey,
  replaceDraftText,
  type ValueDraft,
} from '../../../domain/keypad';
import { tryParseIsoDate } from '../../../domain/time';
import type { Entry, IsoDate, Parameter } from '../../../types';
import { useTimeContext } from '../useTimeContext';

/**
 * A native field reports the caret that a keypad press gave it, possibly after the next press.
 * Applying that report would insert the following digit too early, so it is ignored for this long.
 */
const SELECTION_EVENT_DELAY_MS = 300;

interface EntryFormOptions {
  /** The form has one value field for each. */
  parameters: readonly Parameter[];
  /** The day of new entries, as it arrives in the route; the default is today. */
  date?: IsoDate;
  /** The entry to edit, for a form of one parameter. */
  storedEntry?: Entry;
}

/** The state of the Entry sheet and of the group sheet. */
export function useEntryForm({ parameters, date = '', storedEntry }: EntryFormOptions) {
  const { formatForInput } = useFormatter();
  const { clock } = useServices();
  const getTimeContext = useTimeContext();
  const submission = useSubmission();
  const initialNote = storedEntry?.note ?? '';
  const [drafts, setDrafts] = useState<ReadonlyMap<string, ValueDraft>>(new Map());
  const [note, setNote] = useState(initialNote);
  const [pickedTime, setPickedTime] = useState<EntryTime>();
  const [activeParameterId, setActiveParameterId] = useState(parameters[0]?.id ?? null);
  const activeInputRef = useRef<TextInput>(null);
  const lastKeyPressMs = useRef(0);
  const keypadParameter = parameters.find(
    ({ id, type }) => id === activeParameterId && type === 'number',
  );
  const invalidParameterId = parameters.find(
    ({ id }) => submission.getError(id) ?? submission.getError('value'),
  )?.id;

  useEffect(() => activeInputRef.current?.focus(), [activeParameterId]);

  // The focus scrolls a rejected field into view.
  useEffect(() => {
    if (invalidParameterId) {
      setActiveParameterId(invalidParameterId);
    }
  }, [invalidParameterId]);

  const getInitialText = useCallback(
    ({ duration }: Parameter) => {
      const numValue = storedEntry?.numValue ?? null;
      return numValue === null
        ? (storedEntry?.textValue ?? '')
        : formatForInput(numValue, duration);
    },
    [formatForInput, storedEntry],
  );

  function getDraft(parameter: Parameter): ValueDraft {
    return drafts.get(parameter.id) ?? createValueDraft(getInitialText(parameter));
  }

  const updateDraft = useCallback(
    (parameter: Parameter, update: (draft: ValueDraft) => ValueDraft) => {
      const initialDraft = createValueDraft(getInitialText(parameter));
      setDrafts(previous =>
        new Map(previous).set(parameter.id, update(previous.get(parameter.id) ?? initialDraft)),
      );
    },
    [getInitialText],
  );

  // A stable handler keeps the keypad from rendering on each key press.
  const { clearError } = submission;
  const pressKey = useCallback(
    (key: KeypadKey) => {
      if (keypadParameter) {
        lastKeyPressMs.current = clock.getNowMs();
        clearError();
        activeInputRef.current?.focus();
        updateDraft(keypadParameter, draft => applyKeypadKey(draft, key));
      }
    },
    [clearError, clock, keypadParameter, updateDraft],
  );

  const isValueChanged = (parameter: Parameter) =>
    getDraft(parameter).text !== getInitialText(parameter);
  const focusActiveInput = () => activeInputRef.current?.focus();

  return {
    ...submission,
    parameters,
    getDraft,
    isValueChanged,
    changeText(parameter: Parameter, text: string): void {
      submission.clearError();
      updateDraft(parameter, draft => replaceDraftText(draft, text));
    },
    changeSelection(parameter: Parameter, selection: ValueDraft['selection']): void {
      if (Math.abs(clock.getNowMs() - lastKeyPressMs.current) > SELECTION_EVENT_DELAY_MS) {
        updateDraft(parameter, draft => ({ ...draft, selection }));
      }
    },

    /** The number field that the keypad edits; there is none while the system keyboard is in use. */
    keypadParameter,
    activeInputRef,
    focusActiveInput,
    activateField: setActiveParameterId,
    /** Props for the text input of a parameter, or of the note when `parameterId` is `null`. */
    getFocusProps: (parameterId: string | null) => ({
      ref: parameterId === activeParameterId ? activeInputRef : null,
      onFocus: () => setActiveParameterId(parameterId),
    }),
    pressKey,

    note,
    isNoteChanged: note !== initialNote,
    changeNote(text: string): void {
      submission.clearError();
      setNote(text);
    },

    pickedTime,
    /** Until a time is picked, a new entry follows the clock. */
    getTime: (): EntryTime =>
      pickedTime ?? storedEntry ?? getDefaultEntryTime(tryParseIsoDate(date), getTimeContext()),
    changeTime(time: EntryTime): void {
      submission.clearError();
      setPickedTime(time);
    },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
