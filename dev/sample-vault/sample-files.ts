import type { Remote } from 'comlink';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { subMonths } from 'date-fns/subMonths';
import type { SampleWorkerApi } from '../workers/sample-worker';
import type { VaultFile } from '../../test/support/add-files';
import { listSamplePapers } from './sample-papers';
import { SAMPLE_DETAILS, SAMPLE_FOLDERS } from './sample-photos';

const PHOTOS_PER_DAY = 3;

export interface SampleFile extends Omit<VaultFile, 'buffer'> {
  readonly createContent: (worker: Remote<SampleWorkerApi>) => Promise<Uint8Array> | Uint8Array;
}

/** Earlier for each `index`, starting on today's day of the month and staying in that month. */
function getCaptureTime(ageMonths: number, index: number): string {
  const day = subMonths(new Date(), ageMonths);
  const date = Math.max(1, day.getDate() - Math.floor(index / PHOTOS_PER_DAY));
  const time = set(day, { date, hours: 19 - index, minutes: (ageMonths * 7 + index * 23) % 60 });
  return format(time, "yyyy-MM-dd'T'HH:mm:ss");
}

function listSamplePhotos(): SampleFile[] {
  return SAMPLE_FOLDERS.flatMap(({ folderPath, ageMonths, position, photos }) =>
    photos.flatMap(([title, subject, paletteName, ...flags], index) => {
      const [width, height] = flags.includes('portrait') ? [1200, 1600] : [1600, 1200];
      const picture = { seed: title, subject, paletteName, width, height };
      const photo: SampleFile = {
        name: `${title}.jpg`,
        metadata: { capturedAt: getCaptureTime(ageMonths, index) },
        createContent: (worker) =>
          flags.includes('motion')
            ? worker.createSampleMotionPhoto(picture)
            : worker.createSamplePhoto(picture),
      };
      const patch = {
        ...position,
        ...SAMPLE_DETAILS[title],
        isFavorite: flags.includes('favorite'),
      };
      const files: SampleFile[] = [{ ...photo, folderPath, patch }];
      if (flags.includes('copied')) files.push({ ...photo, name: `${title} (1).jpg` });
      if (flags.includes('forwarded')) {
        files.push({
          ...photo,
          name: `${title} (forwarded).jpg`,
          createContent: (worker) => worker.createForwardedPhoto(picture),
        });
      }
      return files;
    }),
  );
}

export function listSampleFiles(): SampleFile[] {
  return [
    {
      name: 'Crossing the lake.webm',
      folderPath: ['Weekends'],
      metadata: { capturedAt: getCaptureTime(1, 7) },
      createContent: (worker) => worker.createSampleVideo(),
    },
    {
      name: 'Music box.opus',
      metadata: { capturedAt: getCaptureTime(3, 8) },
      createContent: (worker) => worker.createSampleAudio(),
    },
    ...listSamplePapers().map((paper, index) => ({
      ...paper,
      folderPath: ['Home'],
      metadata: { capturedAt: getCaptureTime(3, 9 + index) },
    })),
    ...listSamplePhotos(),
  ];
}
