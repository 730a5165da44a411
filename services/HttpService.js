import axios from 'axios';
import salvage from '../rules/salvage.js';

// A search is large, and a weak signal needs time for it. A group's calls are smaller.
const GET_TIMEOUT_MS = 20000;
const POST_TIMEOUT_MS = 10000;

/** `message` is a sentence for the player, and `detail` is for Support. `status` is null unless our server refused. */
class BackendError extends Error {
    constructor({ response, code }) {
        const sentence = response?.data?.error;
        const isRefusal = typeof sentence === 'string';
        super(isRefusal ? sentence : "Whimbout's server can't be reached.");
        this.status = isRefusal ? response.status : null;
        this.detail = `${response ? `HTTP ${response.status}` : 'No answer'} (${code})`;
    }
}

export default function createHttpService(baseURL) {
    const client = axios.create({
        baseURL,
        // Strict parsing turns a Wi-Fi sign-in page into a failure.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
    });

    async function send(request, read = (data) => data) {
        const response = await client.request(request).catch((error) => {
            throw new BackendError(error);
        });
        const reply = read(response.data);
        if (!reply) throw new BackendError({ response, code: 'unreadable reply' });
        return reply;
    }

    return {
        /** Resolves to as much of the reply as fits `shape`. */
        get: (url, params, shape) => send({ url, params, timeout: GET_TIMEOUT_MS }, (data) => salvage(shape, data)),
        post: (url, data, timeout = POST_TIMEOUT_MS) => send({ method: 'post', url, data, timeout }),
        openSocket: (url, params) => new WebSocket(client.getUri({ url, params }).replace(/^http/, 'ws')),
    };
}
