import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { confirm } from '@/services/overlays';
import { renderInApp } from '@/test/render';

test('a question is answered only once its dialog has left, when iOS can present the next thing', async () => {
  jest.useFakeTimers();
  renderInApp(<></>);
  const answered = jest.fn();
  act(() => void confirm({ title: 'Hide this photo?', confirmLabel: 'Hide' }).then(answered));

  fireEvent.press(screen.getByRole('button', { name: 'Hide' }));
  await act(async () => {});
  expect(answered).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(500));
  if (Platform.OS === 'ios')
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  expect(answered.mock.calls).toEqual([[true]]);
});
