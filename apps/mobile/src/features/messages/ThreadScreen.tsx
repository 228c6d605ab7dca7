import { threadById } from '@ttt/core/threads/queries';
import { startTransition, useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { useThreadOnScreen } from '../notifications/useThreadOnScreen';
import { useQuery } from '../sync/useQuery';
import { ThreadView } from './ThreadView';

export function ThreadScreen({ navigation, route: { params } }: ScreenProps<'Thread'>) {
  const { threadId, messageId } = params;
  const title = useQuery(threadById, threadId)?.subject;
  useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);
  useThreadOnScreen(threadId);
  return (
    <Screen>
      <ThreadView
        key={`${threadId}/${messageId}`}
        {...{ threadId, messageId }}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
