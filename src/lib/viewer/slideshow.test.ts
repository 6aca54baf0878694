import { getSlideshowStep, isSlide } from './slideshow';

const READY_PHOTO = { kind: 'photo', status: 'still' } as const;

test.each([
  ['pending', READY_PHOTO, 'wait'],
  ['still', READY_PHOTO, 'show'],
  ['playing', READY_PHOTO, 'show'],
  ['playing', undefined, 'show'],
  ['ended', READY_PHOTO, 'advance'],
  ['ended', { kind: 'photo', status: 'pending' }, 'wait'],
  ['ended', { kind: 'video', status: 'pending' }, 'advance'],
  ['ended', undefined, 'finish'],
] as const)('a slide that is %s before %j gives %s', (status, nextSlide, expectedStep) => {
  expect(getSlideshowStep(status, nextSlide)).toBe(expectedStep);
});

test.each([
  ['photo', false, true],
  ['video', false, true],
  ['photo', true, false],
  ['pdf', false, false],
  ['audio', false, false],
  ['other', false, false],
])('kind %s with isDocument %s is a slide: %s', (kind, isDocument, expected) => {
  expect(isSlide({ kind, isDocument })).toBe(expected);
});
