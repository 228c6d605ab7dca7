import { DateTime } from 'luxon';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { DayField, TimeField } from '../../ui/DateFields';

export function SnoozeTimeForm({ onSubmit }: { onSubmit: (at: number) => void }) {
  const [day, setDay] = useState(() => DateTime.now().plus({ days: 1 }).toISODate());
  const [time, setTime] = useState('09:00');
  const [error, setError] = useState<string>();

  function submit() {
    const at = DateTime.fromISO(`${day}T${time}`);
    if (at > DateTime.now() && at < DateTime.now().plus({ years: 10 })) onSubmit(at.toMillis());
    else setError('Choose a day and time in the next ten years.');
  }

  return (
    <>
      <DayField label="Day" value={day} onChange={setDay} />
      <TimeField label="Time" value={time} onChange={setTime} error={error} />
      <Button label="Snooze" onPress={submit} />
    </>
  );
}
