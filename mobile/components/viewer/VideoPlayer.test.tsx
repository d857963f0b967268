import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from '@/hooks/theme/useReducedMotion';
import { VideoPlayer } from './VideoPlayer';

jest.mock('@/hooks/theme/useReducedMotion');
// Jest cannot run a dynamic import, so the lazy surface is a plain view that names its clip.
jest.mock('react', () => {
  const react = jest.requireActual('react');
  const Surface = ({ url }) => react.createElement('View', { testID: 'surface', url });
  return { ...react, lazy: () => Surface };
});

const clip = (url, status = 'ready') => ({ url, status, thumbUrl: `${url}.jpg` });
const playing = () => screen.queryAllByTestId('surface').map(({ props }) => props.url);

const Both = ({ viewerOpen }) => (
  <>
    <VideoPlayer media={clip('inline')} playing muted />
    {viewerOpen && <VideoPlayer media={clip('viewer')} playing />}
  </>
);

test('one clip plays at a time, and the earlier one resumes', () => {
  useReducedMotion.mockReturnValue(false);
  render(<Both />);
  expect(playing()).toEqual(['inline']);
  screen.rerender(<Both viewerOpen />);
  expect(playing()).toEqual(['viewer']);
  screen.rerender(<Both />);
  expect(playing()).toEqual(['inline']);
});

test('under reduced motion a preview stays a poster', () => {
  useReducedMotion.mockReturnValue(true);
  render(<Both />);
  expect(playing()).toEqual([]);
});

test('a clip that is still being converted gets no player', () => {
  render(<VideoPlayer media={clip('new', 'processing')} playing />);
  expect(playing()).toEqual([]);
  expect(screen.getByText('Still being prepared')).toBeTruthy();
});
