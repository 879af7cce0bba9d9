import { writeFileSync } from 'node:fs';
import { createBundle } from './createBundle';

const { json, version } = createBundle('catalog');
writeFileSync('src/data/catalog.json', json);
writeFileSync('src/data/catalogVersion.json', `${JSON.stringify({ version })}\n`);
console.log(`Wrote src/data/catalog.json, version ${version}`);
