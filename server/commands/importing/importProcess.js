import { once } from 'node:events';
import { importRegion } from '../../importer/importRegion.js';

// Once the command has been killed, nobody expects this region to appear.
process.on('disconnect', () => process.exit());

const [options] = await once(process, 'message');
const onProgress = (share) => process.send({ share });
const outcome = await importRegion(process.argv[2], { ...options, onProgress }).then(
    (result) => ({ result }),
    ({ message, code }) => ({ failure: { message, code } }),
);
process.send(outcome, () => process.exit());
