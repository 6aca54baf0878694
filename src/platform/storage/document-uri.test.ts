import { getVolumeId, isRemovableUri, predictDocumentUri } from './document-uri';

const PROVIDER = 'content://com.android.externalstorage.documents';

test.each([
  [`${PROVIDER}/tree/AB12-CD34%3A/document/AB12-CD34%3A`, 'AB12-CD34', true],
  [`${PROVIDER}/document/AB12-CD34%3ADCIM%2Fa%3Ab.jpg`, 'AB12-CD34', true],
  [`${PROVIDER}/tree/primary%3ADCIM/document/primary%3ADCIM`, null, false],
  ['content://com.android.providers.media.documents/document/image%3A7', null, true],
  ['file:///data/user/0/app/document/a%3A', null, false],
])('%s is on volume %s', (uri, expectedVolumeId, isRemovable) => {
  expect([getVolumeId(uri), isRemovableUri(uri)]).toEqual([expectedVolumeId, isRemovable]);
});

test.each([
  [`${PROVIDER}/tree/A%3A/document/A%3A`, 'vault%2Fa%20b'],
  [`${PROVIDER}/tree/A%3APhotos/document/A%3APhotos`, '%2Fvault%2Fa%20b'],
  ['file:///data/files', '/vault/a%20b'],
])('a path below %s is predicted', (rootUri, expectedSuffix) => {
  expect(predictDocumentUri(rootUri, 'vault/a b')).toBe(rootUri + expectedSuffix);
});

test('a path that leaves its root is not predicted', () => {
  expect(predictDocumentUri('file:///data/files', 'vault/../..')).toBeNull();
});
