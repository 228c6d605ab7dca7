// Android's Back button. Import this before the app renders.
import { jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const handlers = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

/** Android asks an open modal first, and otherwise the handlers from the newest. */
export function pressBack() {
  const modal = screen.container.queryAll((node) => node.props.onRequestClose).at(-1);
  if (modal) modal.props.onRequestClose();
  else [...handlers].toReversed().some((handler) => handler());
}
