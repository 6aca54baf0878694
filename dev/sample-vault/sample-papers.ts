import { addDays } from 'date-fns/addDays';
import { strToU8, zipSync } from 'fflate';
import { formatCalendarDate } from '../../src/lib/catalog/calendar-date';
import type { SampleFile } from './sample-files';
import { SAMPLE_TEXTS, TENANCY_PARAGRAPHS } from './sample-texts';

function createTenancyDocument(): Uint8Array {
  const namespace = 'urn:oasis:names:tc:opendocument:xmlns';
  const mime = 'application/vnd.oasis.opendocument.text';
  const bodyXml = TENANCY_PARAGRAPHS.map(
    ([heading, text], index) =>
      `<text:h text:outline-level="${index === 0 ? 1 : 2}">${heading}</text:h><text:p>${text}</text:p>`,
  ).join('');
  return zipSync({
    mimetype: [strToU8(mime), { level: 0 }],
    'META-INF/manifest.xml': strToU8(
      `<manifest:manifest xmlns:manifest="${namespace}:manifest:1.0"><manifest:file-entry manifest:full-path="/" manifest:media-type="${mime}"/><manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/></manifest:manifest>`,
    ),
    'content.xml': strToU8(
      `<office:document-content xmlns:office="${namespace}:office:1.0" xmlns:text="${namespace}:text:1.0"><office:body><office:text>${bodyXml}</office:text></office:body></office:document-content>`,
    ),
  });
}

/** One paper of each type, newest first. */
export function listSamplePapers(): SampleFile[] {
  const getFutureDate = (dayCount: number): string =>
    formatCalendarDate(addDays(new Date(), dayCount));
  return [
    {
      name: 'Home insurance.pdf',
      patch: {
        isPinned: true,
        expiresOn: getFutureDate(45),
        caption: 'Get two quotes before it renews',
      },
      createContent: (worker) => worker.createSampleDocument(),
    },
    {
      name: 'Health card.jpg',
      patch: { isDocument: true, isPinned: true, expiresOn: getFutureDate(900) },
      createContent: (worker) => worker.createSampleCard(),
    },
    {
      name: 'Tenancy agreement.odt',
      patch: { caption: 'The signed copy is in the blue binder' },
      createContent: () => createTenancyDocument(),
    },
    ...Object.entries(SAMPLE_TEXTS).map(([name, text]) => ({
      name,
      createContent: () => strToU8(text),
    })),
  ];
}
