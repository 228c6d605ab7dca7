import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { isDetail, isList, isWide } from './layout';

/** A thread's address also names the list beside it, so that a reload brings back both. */
export const pathWithList: typeof getPathFromState = (state, config) => {
  const path = getPathFromState(state, config);
  const top = state.routes.at(-1);
  const index = state.routes.findLastIndex(isList);
  if (!top || !isDetail(top) || index < 0 || !isWide()) return path;
  const list = getPathFromState({ ...state, index }, config);
  if (list === '/') return path;
  return `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams({ list }).toString()}`;
};

export const stateWithList: typeof getStateFromPath = (address, config) => {
  // Spares the usual start from compiling every route's pattern.
  if (address === '/')
    return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Inbox', path: '/' }] } }] };
  const [, path = address, list] = /^(.*)[?&]list=([^&]*)$/.exec(address) ?? [];
  const state = getStateFromPath(path, config);
  const top = state?.routes.at(-1);
  if (!top || !isDetail(top)) return state;
  const listPath = new URLSearchParams(`list=${list ?? ''}`).get('list');
  const under = listPath ? getStateFromPath(listPath, config)?.routes.filter(isList) : undefined;
  // A route that remembers its path would keep it when the list beside it changes.
  const routes = [...(under ?? state?.routes.slice(0, -1) ?? []), { ...top, path: undefined }];
  return { routes, index: routes.length - 1 };
};
