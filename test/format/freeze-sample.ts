// Usage: npx tsx test/format/freeze-sample.ts NAME
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getFixturePath } from '../support/load-fixture';
import { writeSample } from './write-sample';

async function freezeSample(directory: string) {
  const { vault, driveBackup, backupFile, contents } = await writeSample();
  // Throws if the fixture exists.
  mkdirSync(directory);
  for (const [name, storage] of Object.entries({ vault, 'drive-backup': driveBackup })) {
    for (const [filePath, bytes] of storage.getFiles()) {
      mkdirSync(path.join(directory, name, path.dirname(filePath)), { recursive: true });
      writeFileSync(path.join(directory, name, filePath), bytes);
    }
  }
  writeFileSync(path.join(directory, 'backup.tar'), backupFile);
  writeFileSync(path.join(directory, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

void freezeSample(getFixturePath(process.argv[2]));
