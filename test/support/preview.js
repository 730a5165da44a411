import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const PREVIEW_DIR = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves the output of `npm run build:preview` on loopback until the process ends, and resolves to its address. */
export default async function servePreview() {
    const server = createServer(sirv(PREVIEW_DIR)).listen(0, '127.0.0.1').unref();
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}
