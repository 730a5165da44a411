import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';

const megabytes = (bytes) => `${(bytes / 1e6).toLocaleString('en', { maximumFractionDigits: 1 })} MB`;

/** fetch takes no password in an address, and drops the header that carries it when a redirect leaves the host. */
function request(address, known, signal) {
    const url = new URL(address);
    const login = url.username && Buffer.from(unescape(`${url.username}:${url.password}`)).toString('base64');
    const headers = {
        'accept-encoding': 'identity',
        ...(login && { authorization: `Basic ${login}` }),
        ...(known?.etag && { 'if-none-match': known.etag }),
        ...(known?.lastModified && { 'if-modified-since': known.lastModified }),
    };
    return fetch(Object.assign(url, { username: '', password: '' }), { headers, signal });
}

function failedWith(sentence) {
    return (error) => {
        const { message, code } = error.cause ?? error;
        throw new Error(`${sentence} (${message || code}).`, { cause: error });
    };
}

/**
 * Saves an address at `path`, and resolves to the validators that tell this version of it from a later one. Given
 * `known` validators, it resolves to null when the address has not changed.
 */
export async function download(address, path, { known, signal, onProgress }) {
    const response = await request(address, known, signal).catch(failedWith('The address could not be reached'));
    const { status, statusText, headers, body } = response;
    if (status === 304 && known) return null;
    if (status !== 200) {
        await body?.cancel();
        throw new Error(`The server answered ${`${status} ${statusText}`.trim()}.`);
    }

    const size = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
    const hash = createHash('sha256');
    async function* watch(chunks) {
        let received = 0;
        for await (const chunk of chunks) {
            hash.update(chunk);
            received += chunk.length;
            onProgress(size ? received / size : null, megabytes(received));
            yield chunk;
        }
    }
    await pipeline(body, watch, createWriteStream(path)).catch(failedWith('The download broke off'));

    const validators = {
        etag: headers.get('etag'),
        lastModified: headers.get('last-modified'),
        sha256: hash.digest('hex'),
    };
    return validators.sha256 === known?.sha256 ? null : validators;
}
