import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { serverLink } from '@ttt/core/accounts/server-link';
import { Linking, Text } from 'react-native';
import { AccountGate } from '../src/features/accounts/AccountGate';
import { chosenServerUrl } from '../src/platform/server-address';
import { ToastHost } from '../src/ui/toast';
import './network';
import { startServer } from './server';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});

configure({ asyncUtilTimeout: 15_000 });

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a link offers a server, and only the user switches to it', async () => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(serverLink(server.url));
  const listen = jest.spyOn(Linking, 'addEventListener');
  await render(
    <>
      <AccountGate>
        <Text>Inside</Text>
      </AccountGate>
      <ToastHost />
    </>,
  );
  const other = 'https://other.invalid';
  const [, hear] = listen.mock.lastCall;
  const openOtherLink = () => act(async () => hear({ url: serverLink(other) }));

  await screen.findByText('Connect to this server?');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url);
  expect(await chosenServerUrl.read()).toBeNull();
  await press('Connect');
  await screen.findByLabelText('Password');

  await openOtherLink();
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(other);
  await press('Back');
  await type(/E-mail/, server.user.email);
  await type('Password', server.user.password);
  await press('Sign in');
  await screen.findByText('Inside');

  await openOtherLink();
  await screen.findByText(`To connect to ${other}, sign out first.`);
  expect(screen.getByText('Inside')).toBeOnTheScreen();
  expect(await chosenServerUrl.read()).toBe(server.url);
}, 60_000);
