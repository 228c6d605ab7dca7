import type { ReminderForm } from '@ttt/core/reminders/actions';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DayField, TimeField } from '../../ui/DateFields';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { SwitchField } from '../../ui/SwitchField';
import { space } from '../../ui/theme';
import { RepeatField } from '../dates/RepeatField';
import { TitleOffers } from './TitleOffers';
import { useReminderForm } from './useReminderForm';

const alertHint = Platform.OS === 'web' ? 'In a browser, only while the app is open' : undefined;

interface ReminderSheetProps {
  initial: ReminderForm;
  /** The subject of the thread that it is linked to. */
  about?: string;
  onSave: (form: ReminderForm) => Promise<void>;
  /** Given for a reminder that exists. */
  onDelete?: () => void;
  onClose: () => void;
}

export function ReminderSheet({ initial, about, onSave, onDelete, onClose }: ReminderSheetProps) {
  const [closing, setClosing] = useState(false);
  const isNew = !onDelete;
  const form = useReminderForm({ initial, isNew, onSave: (saved) => onSave(saved).then(onClose) });
  const { control, values, errors, isDirty, typed, retype, choose, save } = form;
  const privacy = about ? `About “${about}”. Only you see it.` : 'Only you see your reminders.';

  return (
    <Sheet
      title={isNew ? 'New reminder' : 'Edit reminder'}
      onClose={isDirty && !closing ? () => setClosing(true) : onClose}
    >
      {closing && isDirty && (
        <Banner
          tone="warning"
          message="Close without saving?"
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
      <View>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="Call the accountant tomorrow 9am"
          hint={typed.when?.chosen ? `Will be saved as “${typed.title}”.` : privacy}
          autoFocus={!initial.title}
          autoComplete="off"
          onChange={({ nativeEvent }) => retype(nativeEvent.text)}
          onSubmitEditing={save}
        />
        <TitleOffers form={form} />
      </View>
      <View style={styles.fields}>
        <DayField
          label="Day"
          value={values.day}
          error={errors.day?.message}
          onChange={(day) => choose({ day })}
        />
        <TimeField
          label="Time"
          value={values.time}
          error={errors.time?.message}
          onChange={(time) => choose({ time })}
        />
        <RepeatField value={values.repeat} onChange={(repeat) => choose({ repeat })} />
        <SwitchField
          label="Alert me"
          hint={alertHint}
          value={values.alert}
          onChange={(alert) => choose({ alert })}
        />
      </View>
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <View style={styles.buttons}>
        {onDelete && <Button label="Delete" variant="secondary" onPress={onDelete} />}
        <Button label="Save" onPress={save} style={styles.save} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
