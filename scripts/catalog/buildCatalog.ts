import { writeFileSync } from 'node:fs';
import { CATALOG_DIRECTORY } from './catalogFile';
import { createBundle } from './createBundle';

const { json, version } = createBundle(CATALOG_DIRECTORY);
writeFileSync('src/data/catalog.json', json);
writeFileSync('src/data/catalogVersion.json', `${JSON.stringify({ version })}\n`);
console.log(`Wrote src/data/catalog.json, version ${version}`);
