import { parseFileNameDate } from './file-name-date';

test.each([
  ['IMG-20190312-WA0001.jpg', '2019-03-12T00:00:00'],
  ['Copy of PTT-20190312-WA0042 (1).opus', '2019-03-12T00:00:00'],
  ['Screenshot_20230314-101500.png', '2023-03-14T10:15:00'],
  ['Screenshot_2023-03-14-10-15-00-123_com.android.chrome.jpg', '2023-03-14T10:15:00'],
  ['Screenshot 2023-03-14 at 9.15.00\u202fPM.png', '2023-03-14T21:15:00'],
  ['Bildschirmfoto 2023-03-14 um 10.15.00.png', '2023-03-14T10:15:00'],
  ['WhatsApp Image 2023-03-14 at 12.15.00 AM.jpeg', '2023-03-14T00:15:00'],
  ['Снимок экрана 2023-03-14 101500.png', '2023-03-14T10:15:00'],
  ['20230314_101500(0).JPG', '2023-03-14T10:15:00'],
  ['IMG20230314101500.jpg', '2023-03-14T10:15:00'],
  ['signal-2023-03-14-101500.jpg', '2023-03-14T10:15:00'],
  ['photo_2023-03-14_10-15-00.jpg', '2023-03-14T10:15:00'],
  ['PXL_20230314_101500123.MP.jpg', '2023-03-14T10:15:00Z'],
  ['FB_IMG_1552392000000.jpg', '2019-03-12T12:00:00Z'],
  ['1998-07-04 Picnic.tif', '1998-07-04T00:00:00'],
  ['IMG_6007.jpg', null],
  ['Invoice 20190312.pdf', null],
  ['Passport valid until 2024-03-14.jpg', null],
  ['IMG-20190231-WA0001.jpg', null],
  ['IMG_20990314_101500.jpg', null],
  ['received_1552392000000123.jpeg', null],
  ['12345678_20190312101500999123_n.jpg', null],
])('parseFileNameDate(%j) is %j', (fileName, expected) => {
  expect(parseFileNameDate(fileName)).toBe(expected);
});
