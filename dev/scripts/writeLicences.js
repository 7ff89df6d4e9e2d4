/** Exports the release bundles and writes their packages' licences to assets/licences.json. */
import { writeLicenceFile } from '../licences/licenceFile';
import { listReleaseSources } from '../node/listReleaseSources';

export function main() {
  writeLicenceFile(Object.values(listReleaseSources()).flat());
}
