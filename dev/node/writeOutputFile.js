/** Writes a script's result. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Creates the parent directories of `filePath`, and logs it. */
export function writeOutputFile(filePath, bytes) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
  console.log(`Wrote ${filePath}`);
}
