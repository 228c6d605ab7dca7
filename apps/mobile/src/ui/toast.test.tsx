import { expect, jest, test } from '@jest/globals';
import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { Sheet } from './Sheet';
import { showToast, ToastHost } from './toast';

jest.useFakeTimers();

const scene = (open) => (
  <>
    <ToastHost />
    <View testID="modal">
      {open && (
        <Sheet title="Edit" onClose={() => {}}>
          <View />
        </Sheet>
      )}
    </View>
  </>
);

test('a toast shows over an open sheet, and stays for the rest of its time', async () => {
  await render(scene(false));
  await screen.rerender(scene(true));
  await act(() => showToast('Not saved', { error: true }));
  expect(within(screen.getByTestId('modal')).getByText('Not saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(5000));
  await screen.rerender(scene(false));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryByText('Not saved')).toBeNull();
});
