import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { configure, fireEvent, act, render, screen } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';
import { AppState, Dimensions } from 'react-native';
import { App } from '../src/App';
import './network';
import { startServer } from './server';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-linking', () => ({ createURL: () => 'teamtaskthreads://' }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});

configure({ asyncUtilTimeout: 15_000 });
AppState.currentState = 'active';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const screenSize = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const resize = (width) => Dimensions.set({ screen: screenSize, window: { ...screenSize, width } });

test('a tablet shows the panes, and keeps the thread and its draft in a split view', async () => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resize(1180);
  await render(<App />);
  await type('Server address', server.url);
  await press('Continue');
  await type('E-mail', server.user.email);
  await type('Password', server.user.password);
  await press('Sign in');
  await press('Create workspace');
  await type('Workspace name', 'Ops');
  await press('Create');
  await screen.findByText('No thread open');

  await press('New thread');
  await type('Subject', 'Quote for client');
  await press('Save');
  await type('Reply', 'Oak comes to');
  await screen.findByRole('button', { name: /^Quote for client,/, selected: true });

  await act(() => resize(400));
  expect(screen.queryByRole('heading', { name: 'Inbox' })).toBeNull();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Oak comes to');
  await press('Back');
  await fireEvent(await screen.findByRole('button', { name: /^Quote for client,/ }), 'longPress');
  await press(/^Select/);
  await screen.findByText('1 selected');
}, 120_000);
