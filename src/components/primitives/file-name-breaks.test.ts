import { addFileNameBreaks, getTileNameProps } from './file-name-breaks';

test.each([
  ['Passport.pdf', 'Passport|.pdf'],
  ['IMG_20230314_101500.HEIC', 'IMG_|20230314_|101500|.HEIC'],
  ['“Aufzeichnung.3gp” could not be read.', '“Aufzeichnung|.3gp” could not be read.'],
  ['Survey_of_the_house', 'Survey_|of_|the_|house'],
  ['Home insurance.pdf', 'Home insurance.pdf'],
  ['14.03.2023, 1234567.5 MB. Unlock_again', '14.03.2023, 1234567.5 MB. Unlock_again'],
])('%s can break as %s', (text, expectedText) => {
  expect(addFileNameBreaks(text).replaceAll('\u200b', '|')).toBe(expectedText);
});

test.each([
  ['Passport.pdf', 'Passport', 2],
  ['Geburtsurkunde.pdf', 'Geburtsurkunde', 1],
  ['Driving_licence.jpg', 'Driving_\u200blicence', 2],
  ['令和五年度確定申告書類の控え.pdf', '令和五年度確定申告書類の控え', 2],
])('a tile shows %s as %s on %d lines', (name, children, numberOfLines) => {
  expect(getTileNameProps(name, 10)).toEqual({ children, numberOfLines });
});
