import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { VaultError } from '../../lib/vault';
import { MediaProcessingError } from '../../services/media/media-error';
import { UnavailableItem } from './UnavailableItem';

test.each([
  ['Export a copy', new MediaProcessingError({ code: 'pdfCacheFull' })],
  ['Check vault', new VaultError('blobDamaged', 'chunk 0 does not authenticate')],
])('offers "%s" for %s', async (expectedLabel, error) => {
  const item = { name: 'Passport.pdf', kind: 'pdf', sizeBytes: 1000 };
  render(
    <NavigationContext value={{}}>
      <UnavailableItem item={item} error={error} onExport={() => {}} />
    </NavigationContext>,
  );
  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
