import { zodResolver } from '@hookform/resolvers/zod';
import { explainError } from '@ttt/core/refusals';
import { reminderForm, type ReminderForm } from '@ttt/core/reminders/actions';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { askNotificationPermission } from '../../platform/notification-permission';
import { useTypedDate } from '../dates/useTypedDate';

type Overlay = Partial<ReminderForm>;

const check = zodResolver(reminderForm);

interface ReminderFormOptions {
  initial: ReminderForm;
  isNew: boolean;
  onSave: (form: ReminderForm) => Promise<void>;
}

export function useReminderForm({ initial, isNew, onSave }: ReminderFormOptions) {
  const [title, setTitle] = useState(initial.title);
  const [dayChosen, setDayChosen] = useState(!isNew);
  const { typed, dismiss } = useTypedDate(title, initial.title);
  // What was read lies over the fields, which keep their own values for an undo.
  const overlay: Overlay = {
    ...(typed?.rest && { title: typed.rest }),
    ...(typed && (typed.hasDay || !dayChosen) && { day: typed.day }),
    ...(typed?.time && { time: typed.time }),
  };
  const { control, handleSubmit, setValue, setError, formState } = useForm<ReminderForm>({
    resolver: (fields, ...rest) => check({ ...fields, ...overlay }, ...rest),
    defaultValues: initial,
  });
  const values = { ...initial, ...useWatch({ control }), ...overlay };

  /** Choosing another day or time than the typed one leaves the words in the title. */
  function choose(changes: Overlay) {
    const chosen = { ...values, ...changes };
    const overruled =
      (typed?.hasDay && chosen.day !== values.day) || (typed?.time && chosen.time !== values.time);
    if (overruled) dismiss();
    if (changes.day !== undefined) setDayChosen(true);
    const fields = overruled ? { day: chosen.day, time: chosen.time } : changes;
    for (const [field, value] of Object.entries(fields))
      setValue(field as keyof ReminderForm, value, {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      });
  }

  // A second tap must not add a second reminder.
  const saving = useRef(false);
  const save = () =>
    handleSubmit(async (form) => {
      if (saving.current) return;
      saving.current = true;
      try {
        await onSave(form);
      } catch (error) {
        saving.current = false;
        return setError('root', { message: explainError(error) });
      }
      if (form.alert) void askNotificationPermission();
    })();

  const { errors, isDirty } = formState;
  return { control, values, errors, isDirty, typed, dismiss, setTitle, choose, save };
}
