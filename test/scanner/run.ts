import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import * as z from 'zod';
import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import {
  DETECTION_PIXEL_COUNT,
  findPageCorners,
} from '../../src/lib/scan/detection/find-page-corners';
import { FULL_QUAD, getPolygonArea, type Quad } from '../../src/lib/scan/quad';
import { getIntersectionOverUnion } from './overlap';

const MIN_OVERLAP = 0.9;

const cornerSchema = z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y }));
const quadSchema = z
  .tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema])
  .transform((quad): Quad =>
    getPolygonArea(quad) > 0 ? quad : [quad[0], quad[3], quad[2], quad[1]],
  );
const framesSchema = z.array(z.object({ path: z.string(), corners: quadSchema })).min(1);

async function measureOverlap(filePath: string, expectedCorners: Quad): Promise<number> {
  const options = { kind: 'photo', maxPixelCount: DETECTION_PIXEL_COUNT } as const;
  const image = await createSharpMediaDecoder().decodeImage({ uri: filePath }, options);
  if (!image) return program.error(`${filePath} is missing or is not an image.`);
  // Without a page, the app keeps the whole photo.
  return getIntersectionOverUnion(findPageCorners(image) ?? FULL_QUAD, expectedCorners);
}

async function checkFrames(argument: string, { minPercent }: { minPercent: number }) {
  const directory = path.resolve(process.env.INIT_CWD ?? '', argument);
  const listPath = path.join(directory, 'expected.json');
  if (!existsSync(listPath)) return program.error(`${listPath} does not exist.`);
  const { data: frames, error } = framesSchema.safeParse(
    JSON.parse(readFileSync(listPath, 'utf8')),
  );
  if (error) return program.error(`${listPath} is invalid:\n${z.prettifyError(error)}`);

  let foundCount = 0;
  for (const frame of frames) {
    const overlap = await measureOverlap(path.resolve(directory, frame.path), frame.corners);
    if (overlap >= MIN_OVERLAP) foundCount++;
    else console.log(`Missed ${frame.path}: ${overlap.toFixed(3)}`);
  }
  const percent = (100 * foundCount) / frames.length;
  console.log(
    `${foundCount} of ${frames.length} frames have an intersection over union of at least ${MIN_OVERLAP}:`,
  );
  console.log(`${percent.toFixed(1)}%`);
  process.exitCode = percent >= minPercent ? 0 : 1;
}

void program
  .name('npm run test:scanner --')
  .argument('<DIR>', 'frames, and expected.json with the path and corners of each')
  .option('--min-percent <NUMBER>', 'fail below this share of frames', Number, 92)
  .action(checkFrames)
  .parseAsync();
