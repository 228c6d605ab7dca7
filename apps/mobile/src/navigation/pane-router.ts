import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { hasPanes, isList, isWide } from './layout';

type State = StackNavigationState<ParamListBase>;

/**
 * With panes, a tab, a list or a thread takes the place of the one before it, so the stack stays
 * shallow. The browser must still get an entry for each such visit.
 */
export function paneRouter<Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = stack.getStateForAction(state, action, options);
      if (!next || next.stale !== false || action.type === 'RESET' || !hasPanes()) return next;
      const routes = action.type === 'NAVIGATE' ? visited(next) : undefined;
      if (!routes) return moved(state, next, next.routes.length - state.routes.length);
      // React Navigation takes a step of one for a push, and answers the browser's Back with a
      // pop. After a longer step it restores the whole earlier state.
      const steps = placeOf(routes) === placeOf(state.routes) ? 0 : 2;
      return moved(state, { ...next, routes, index: routes.length - 1 }, steps);
    },
  };
}

/** The stack without what its top replaces, or nothing if the top is simply pushed. */
function visited({ routes }: State) {
  const [top, below] = [routes.at(-1), routes.slice(0, -1)];
  if (top?.name === 'Tabs') return routes;
  if (!top || !isWide()) return undefined;
  if (isList(top)) return [...below.slice(0, 1), top];
  if (top.name === 'Thread') return [...below.slice(0, below.findLastIndex(isList) + 1), top];
  return undefined;
}

function placeOf(routes: State['routes']) {
  const top = routes.at(-1);
  if (top?.name !== 'Tabs') return JSON.stringify([top?.name, top?.params]);
  const asked = top.params && 'screen' in top.params ? top.params.screen : undefined;
  return asked ?? getFocusedRouteNameFromRoute(top) ?? 'Inbox';
}

/** The browser's history follows the length of `history`. */
function moved(before: State, after: State, steps: number): State {
  const length = Math.max((before.history ?? before.routes).length + steps, 0);
  return { ...after, history: Array.from({ length }, () => null) };
}
