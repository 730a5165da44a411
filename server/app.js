import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { sendError } from './errors.js';
import { createAuthority } from './groups/authority.js';
import { countsOf } from './places/watch.js';
import { Refusal } from './refusal.js';
import groupsRoutes from './routes/groups.js';
import { SOCKET_OPTIONS } from './routes/groupSocket.js';
import placesRoutes from './routes/places.js';
import townsRoutes from './routes/towns.js';
import { blameSetting } from './settings.js';
import { validatorCompiler } from './validation.js';

const BODY_LIMIT_BYTES = 4 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;
const STALLED_CONNECTION_MS = 15_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** No hook runs for a URL that the router cannot read, so nothing else would ever close an upgrade's socket. */
function refuseUnroutable(error, request, reply) {
    reply.raw.once('finish', () => request.socket.destroy());
    sendError(error, request, reply.header('connection', 'close'));
}

function createServer(settings) {
    return Fastify({
        // Fastify and its plugins log URLs, which hold coordinates, town queries and player ids. See log.js.
        logger: false,
        trustProxy: settings.TRUST_PROXY ?? false,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        connectionTimeout: STALLED_CONNECTION_MS,
        http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
        frameworkErrors: refuseUnroutable,
    });
}

/**
 * The whole backend, not yet listening. `verifyReceipt` resolves to a subscriber's stable id, or throws a Refusal.
 * Places are judged at `now()`, and sampled with `random()`.
 */
export async function buildApp({
    settings,
    places,
    towns,
    verifyReceipt,
    now = () => Date.now(),
    random = Math.random,
}) {
    const app = await blameSetting('TRUST_PROXY', () => createServer(settings));
    const authority = createAuthority({ verifyReceipt, firstCharacters: settings.CODE_FIRST_CHARACTERS });

    app.setValidatorCompiler(validatorCompiler);
    app.setErrorHandler(sendError);
    app.removeContentTypeParser('text/plain');
    // Added before the socket plugin's own hook, which hangs up on everyone.
    app.addHook('preClose', async () => authority.shutdown());
    await app.register(websocket, SOCKET_OPTIONS);
    // Any origin may call: there are no cookies, and every secret travels in the request itself.
    await app.register(cors, { maxAge: PREFLIGHT_CACHE_SECONDS, strictPreflight: false });
    await app.register(rateLimit, {
        max: settings.RATE_LIMIT_PER_MINUTE,
        addHeadersOnExceeding: {
            'x-ratelimit-limit': false,
            'x-ratelimit-remaining': false,
            'x-ratelimit-reset': false,
        },
        errorResponseBuilder: () => new Refusal('too-many', 'Too many requests. Try again in a minute.'),
    });

    app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
        throw new Refusal('not-found', 'There is nothing at this address.');
    });
    app.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok', ...countsOf(places.summary()) }));
    app.register(placesRoutes, { places, towns, now, random });
    app.register(townsRoutes, { places, towns, settings });
    app.register(groupsRoutes, { authority });
    return app;
}
