import type { Route } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { StackRoutes } from './routes';

type OpenThread = StackRoutes['Thread'];

export const OpenThreadContext = createContext<OpenThread | undefined>(undefined);

/** The thread that is open beside the list. */
export const useThreadBeside = () => use(OpenThreadContext);

export const openThreadOf = (route: Route<string> | undefined) =>
  route?.name === 'Thread' ? (route.params as OpenThread) : undefined;

/** Whether it was opened at this message, or with none, at the thread as a whole. */
export const isAt = (
  open: OpenThread | undefined,
  place: { thread_id: string; message_id: string | null },
) => open?.threadId === place.thread_id && (open.messageId ?? null) === place.message_id;
