import { readFileSync } from 'node:fs';
import { compileGazetteer } from './compileGazetteer.js';
import { GAZETTEER_PATH, writeGazetteerFile } from './gazetteerFile.js';

const [citiesPath, ...regionPaths] = process.argv.slice(2);
if (regionPaths.length === 0) {
    console.error('Usage: npm run towns:build -- cities500.txt admin1.json admin2.json');
    process.exit(1);
}

try {
    const regions = regionPaths.flatMap((path) => JSON.parse(readFileSync(path, 'utf8')));
    const regionNames = new Map(regions.map(({ code, name }) => [code, name]));
    const gazetteer = compileGazetteer(readFileSync(citiesPath, 'utf8'), regionNames);
    writeGazetteerFile(GAZETTEER_PATH, gazetteer);
    console.log(`Wrote ${gazetteer.names.length} towns and ${gazetteer.keys.length} names to ${GAZETTEER_PATH}.`);
} catch (error) {
    console.error(`The gazetteer was not built: ${error.message}`);
    process.exit(1);
}
