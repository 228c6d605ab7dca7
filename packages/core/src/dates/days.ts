// A day is "2027-02-03" and a time "09:30", both on the device's clock.
import { DateTime } from 'luxon';

export function dayAndTime(at: number) {
  const [day = '', time = ''] = (DateTime.fromMillis(at).toISO() ?? '').split('T');
  return { day, time: time.slice(0, 5) };
}

export const instantOf = (day: string, time = '00:00') =>
  DateTime.fromISO(`${day}T${time}`).toMillis();

export const deviceZone = () => DateTime.local().zoneName;
