import { snoozeClock } from '@ttt/core/snooze/queries';
import { useMinute } from '../../ui/useMinute';
import { useQuery } from '../sync/useQuery';

/** The `now` for queries about snoozes. It goes by the device's clock, so it needs no network. */
export const useSnoozeClock = () => useQuery(snoozeClock, useMinute());
