import { layOutGallery, spansWithin } from './galleryLayout';

const span = (hour, photoCount, videoCount = 0) => ({
  hour,
  cursor: null,
  until: '',
  photoCount,
  videoCount,
});
const spans = [span('22', 3, 1), span('22', 1), span('23', 0), span('00', 1, 1)];
const shapeOf = ({ rows }) => rows.map(({ type, start, count }) => `${type} ${start}+${count}`);

test('rows run on across the spans of an hour, and an emptied hour has no heading', () => {
  const layout = layOutGallery(spans);
  expect(shapeOf(layout)).toEqual([
    'heading 0+5',
    'tiles 0+3',
    'tiles 3+2',
    'heading 5+2',
    'tiles 5+2',
  ]);
  expect(layout.hours.map(({ hour, row }) => [hour, row])).toEqual([
    ['22', 0],
    ['00', 3],
  ]);
});

test('a filter numbers only its own kind', () => {
  expect(shapeOf(layOutGallery(spans, 'video'))).toEqual([
    'heading 0+1',
    'tiles 0+1',
    'heading 1+1',
    'tiles 1+1',
  ]);
});

test('a stretch needs just the spans that it touches', () => {
  const starts = (start, count) =>
    spansWithin(layOutGallery(spans), { start, count }).map((placed) => placed.start);
  expect([starts(-30, 34), starts(4, 1), starts(3, 3), starts(7, 9)]).toEqual([
    [0],
    [4],
    [0, 4, 5],
    [],
  ]);
});
