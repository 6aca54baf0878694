import { albums } from './albums';
import { backup } from './backup';
import { calendar } from './calendar';
import { capture } from './capture';
import { check } from './check';
import { common } from './common';
import { controls } from './controls';
import { defaultNames } from './default-names';
import { driveTest } from './drive-test';
import { duplicates } from './duplicates';
import { enhance } from './enhance';
import { entry } from './entry';
import { errors } from './errors';
import { exporting } from './exporting';
import { gallery } from './gallery';
import { importing } from './importing';
import { items } from './items';
import { language } from './language';
import { operations } from './operations';
import { papers } from './papers';
import { passwordAdvice } from './password-advice';
import { people } from './people';
import { places } from './places';
import { scan } from './scan';
import { search } from './search';
import { settings } from './settings';
import { sources } from './sources';
import { support } from './support';
import { swap } from './swap';
import { tools } from './tools';
import { viewer } from './viewer';

/** The source of every translation. It is TypeScript so that keys and placeholders are typed. */
export const ENGLISH_CATALOG = {
  albums,
  backup,
  calendar,
  capture,
  check,
  common,
  controls,
  defaultNames,
  driveTest,
  duplicates,
  enhance,
  entry,
  errors,
  exporting,
  gallery,
  importing,
  items,
  language,
  operations,
  papers,
  passwordAdvice,
  people,
  places,
  scan,
  search,
  settings,
  sources,
  support,
  swap,
  tools,
  viewer,
};
