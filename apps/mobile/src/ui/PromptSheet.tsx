import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from './Banner';
import { Button } from './Button';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { TextFieldProps } from './TextField';

interface PromptSheetProps<Value> {
  title: string;
  message?: string;
  field: TextFieldProps;
  initial?: string;
  schema: z.ZodType<Value, string>;
  submitLabel: string;
  danger?: boolean;
  /** The sheet closes when this resolves. If it fails, the text stays, with the explanation. */
  onSubmit: (value: Value) => Promise<unknown>;
  explain: (error: unknown) => string;
  onClose: () => void;
}

/** Asks for one piece of text. */
export function PromptSheet<Value>(props: PromptSheetProps<Value>) {
  const { title, message, field, initial = '', schema, onSubmit, explain, onClose } = props;
  const [closing, setClosing] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const submit = handleSubmit(({ text }) =>
    // Saving the text that the sheet opened with would undo a change made elsewhere since.
    initial && !isDirty
      ? onClose()
      : onSubmit(text).then(onClose, (error) => setError('root', { message: explain(error) })),
  );

  return (
    <Sheet title={title} onClose={isDirty && !closing ? () => setClosing(true) : onClose}>
      {message ? <Text color="muted">{message}</Text> : null}
      <FormField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={field.multiline || isSubmitting ? undefined : () => submit()}
        {...field}
      />
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      {closing && isDirty && (
        <Banner
          tone="warning"
          message="Close without saving?"
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
      <Button
        label={props.submitLabel}
        variant={props.danger ? 'danger' : 'primary'}
        busy={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
