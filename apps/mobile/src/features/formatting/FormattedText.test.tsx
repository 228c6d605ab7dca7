import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { FormattedText } from './FormattedText';

test('formatting is native text, and a tap opens a link', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const message = { body: '**Oak** <b>\n- https://a.example/x\n```\n2*3*4\n```', mention_ids: [] };
  await render(
    <View>
      <FormattedText message={message} color="text" suffix={null} />
    </View>,
  );
  expect(await screen.findByText('Oak')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('Oak <b>')).toBeOnTheScreen();
  expect(screen.getByText('2*3*4')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('link'));
  expect(open).toHaveBeenCalledWith('https://a.example/x');
});
