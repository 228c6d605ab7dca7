import { wake } from '@ttt/core/snooze/actions';
import { snoozeEnd } from '@ttt/core/snooze/queries';
import { untilPhrase } from '@ttt/core/snooze/wording';
import type { Thread } from '@ttt/core/threads/tables';
import Moon from 'lucide-react-native/icons/moon';
import { Banner } from '../../ui/Banner';
import { useToday } from '../../ui/useToday';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useSnoozeClock } from './useSnoozeClock';

/** Says in an open thread why the Inbox does not list it. */
export function SnoozedLine({ thread }: { thread: Thread }) {
  const client = useClient();
  const today = useToday();
  const end = useQuery(snoozeEnd, thread, useSnoozeClock());
  if (end === undefined) return null;
  return (
    <Banner
      flush
      icon={Moon}
      message={`Snoozed ${untilPhrase(end, today)}`}
      action={{ label: 'Wake', onPress: () => attempt(wake(client, thread), 'Back in the Inbox') }}
    />
  );
}
