import { createDocx, createDocxParagraph, createTextPdf } from '../../support/create-documents';
import { createRotatedPhoto, createUtcMp4 } from '../../support/create-media-files';

const LISBON_GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '38/1 43/1 20/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '9/1 8/1 21/1',
};

/** Contents by file name: one file for each parser in the bundle. */
export async function createSourceFiles(): Promise<Record<string, Uint8Array>> {
  return {
    'Tram 写真.JPG': await createRotatedPhoto(900, 600)
      .withExifMerge({ IFD3: LISBON_GPS_TAGS })
      .jpeg()
      .toBuffer(),
    'Harbour.mp4': await createUtcMp4('2022-06-15T12:00:00Z'),
    'Lease.pdf': await createTextPdf(['Tenancy agreement', 'The deposit is held by the notary.']),
    'Letter.docx': createDocx(createDocxParagraph('The Zürich invoice is enclosed.')),
    'Boiler.md': Buffer.from('\ufeff# Service\n\nThe **warranty** ends in May.', 'utf16le'),
    'Costs.csv': Buffer.from('Item;Price\r\n"Café; large";3,50\r\n', 'latin1'),
  };
}
