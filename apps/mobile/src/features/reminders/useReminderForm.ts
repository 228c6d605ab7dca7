import { zodResolver } from '@hookform/resolvers/zod';
import { explainError } from '@ttt/core/refusals';
import { reminderForm, type ReminderForm } from '@ttt/core/reminders/actions';
import { readTitle, type When } from '@ttt/core/reminders/typed-title';
import { stillAbout, type Answers } from '@ttt/core/typing/answers';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { askNotificationPermission } from '../../platform/notification-permission';
import { useMinute } from '../../ui/useMinute';

type Overlay = Partial<ReminderForm>;

const check = zodResolver(reminderForm);

interface ReminderFormOptions {
  initial: ReminderForm;
  isNew: boolean;
  onSave: (form: ReminderForm) => Promise<void>;
}

export type ReminderFormState = ReturnType<typeof useReminderForm>;

export function useReminderForm({ initial, isNew, onSave }: ReminderFormOptions) {
  const [title, setTitle] = useState(initial.title);
  const [dayChosen, setDayChosen] = useState(!isNew);
  const [answers, setAnswers] = useState<Answers>({});
  const answer = (words: string, day: string | null) => setAnswers({ ...answers, [words]: day });
  const typed = readTitle(title, { now: useMinute(), given: initial.title, answers });
  const when = typed.when?.chosen;
  const fieldsOf = ({ day, hasDay, time, repeat }: When): Overlay => ({
    ...((hasDay || !dayChosen) && { day }),
    ...(time && { time }),
    ...(repeat && { repeat }),
  });
  // What was read lies over the fields, which keep their own values for an undo.
  const overlay: Overlay = when ? { title: typed.title, ...fieldsOf(when) } : {};
  const { control, handleSubmit, setValue, setError, formState } = useForm<ReminderForm>({
    resolver: (fields, ...rest) => check({ ...fields, ...overlay }, ...rest),
    defaultValues: initial,
  });
  const values = { ...initial, ...useWatch({ control }), ...overlay };

  /** Choosing another day, time or repeat than the typed one leaves the words in the title. */
  function choose(changes: Overlay) {
    const { day, time, repeat } = { ...values, ...changes };
    const overruled = when
      ? (when.hasDay && day !== when.day) ||
        (when.time && time !== when.time) ||
        (when.repeat && repeat !== when.repeat)
      : changes.day !== undefined;
    if (overruled && typed.when) answer(typed.when.words, null);
    if (changes.day !== undefined) setDayChosen(true);
    const fields = overruled ? { day, time, repeat } : changes;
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
      if (saving.current || (typed.when && !when)) return;
      saving.current = true;
      try {
        await onSave(form);
      } catch (error) {
        saving.current = false;
        return setError('root', { message: explainError(error) });
      }
      if (form.alert) void askNotificationPermission();
    })();

  const { errors, isDirty, isSubmitted } = formState;
  return {
    control,
    values,
    errors,
    isDirty,
    isSubmitted,
    typed,
    /** The form as it would be with a day or a time that the title names. */
    valuesWith: (named: When) => ({ ...values, ...fieldsOf(named) }),
    answer,
    retype: (text: string) => {
      setTitle(text);
      setAnswers(stillAbout(text, answers));
    },
    choose,
    accept: (offer: When) => choose(fieldsOf(offer)),
    save,
  };
}
