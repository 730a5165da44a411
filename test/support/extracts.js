import { once } from 'node:events';
import { createServer } from 'node:http';
import { encodeOsmPbf } from './osmPbf.js';

export const VADUZ = { lat: 47.1415, lng: 9.5215 };

/** The bytes of an extract that has a row of cafés. */
export function cafesCalled(names, { lat, lng } = VADUZ, firstId = 1) {
    const cafe = (name, at) => ({
        type: 'node',
        id: firstId + at,
        lat: lat + at / 1000,
        lng,
        tags: { amenity: 'cafe', name },
    });
    return encodeOsmPbf(names.map(cafe));
}

/** A download site on loopback, until the test `t` ends. `routes` gives each path a request handler, and can change. */
export async function startMirror(t, routes) {
    const notFound = (_, response) => response.writeHead(404).end('Gone');
    const server = createServer((request, response) => (routes[request.url] ?? notFound)(request, response));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
}

export const sending = (bytes, headers) => (_, response) =>
    response.writeHead(200, { 'content-length': bytes.length, ...headers }).end(bytes);
