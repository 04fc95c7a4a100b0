import { evaluate, useForm, useSelector, type DeepValue } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  createFormValues,
  toFormValues,
  type MeetingFormValues,
} from '../../domain/editor/meeting-form';
import {
  parseMeetingForm,
  type MeetingFormErrors,
  type MeetingFormResult,
} from '../../domain/editor/parse-meeting-form';
import type { Meeting } from '../../domain/meeting';
import { saveMeeting } from '../../services/meetings/save-meeting';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { useDiscardGuard } from './use-discard-guard';

interface MeetingForm {
  values: MeetingFormValues;
  /** The errors as of the latest change or submission. */
  errors: MeetingFormErrors;
  isSubmitted: boolean;
  isSaving: boolean;
  setValue<Name extends keyof MeetingFormValues>(
    name: Name,
    value: DeepValue<MeetingFormValues, Name>,
  ): void;
  submit(): void;
}

/** `stored` is the meeting to edit, or null for a new one. A successful save opens Meeting detail. */
export function useMeetingForm(
  stored: Meeting | null,
  onInvalid: (errors: MeetingFormErrors) => void,
): MeetingForm {
  const services = useServices();
  const { clock, store } = services;
  const runWrite = useRunWrite();
  const [defaultValues] = useState(() => {
    const { settings, timeZone } = store.getState();
    return stored === null
      ? createFormValues(clock.getNowMs(), settings.defaultOffsetMin, timeZone)
      : toFormValues(stored, timeZone);
  });

  function parseValues(values: MeetingFormValues): MeetingFormResult {
    const { timeZone } = store.getState();
    return parseMeetingForm(values, { stored, nowMs: clock.getNowMs(), timeZone });
  }

  async function saveValues(values: MeetingFormValues): Promise<void> {
    const { fields } = parseValues(values);
    if (fields === null) return;
    const meetingId = stored?.id ?? services.randomSource.createUuid();
    if (!(await runWrite(saveMeeting(services, fields, meetingId)))) return;
    releaseGuard();
    if (stored === null) {
      router.replace(`/meeting/${meetingId}`);
    } else {
      router.dismissTo(`/meeting/${meetingId}`);
    }
  }

  const form = useForm({
    defaultValues,
    // A submission validates again, because the start can pass while the form is open.
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => {
        const { fields, errors } = parseValues(value);
        return fields === null ? errors : undefined;
      },
    },
    onSubmit: ({ value }) => saveValues(value),
    onSubmitInvalid: ({ value }) => onInvalid(parseValues(value).errors),
  });
  const { values, errorMap, isSubmitting, submissionAttempts } = useSelector(form.store);
  const releaseGuard = useDiscardGuard(!evaluate(values, defaultValues), isSubmitting);

  return {
    values,
    errors: errorMap.onChange ?? {},
    isSubmitted: submissionAttempts > 0,
    isSaving: isSubmitting,
    setValue: form.setFieldValue,
    submit() {
      // A second press can precede the render that disables the button.
      if (form.state.isSubmitting) return;
      Keyboard.dismiss();
      void form.handleSubmit();
    },
  };
}
