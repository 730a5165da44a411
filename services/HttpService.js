import axios from 'axios';

const TIMEOUT_MS = 4000;

/** `message` is a sentence for the player. `status` is null when our server gave no answer. */
class BackendError extends Error {
    constructor(message = "Whimbout's server can't be reached.", status = null) {
        super(message);
        this.status = status;
    }
}

export default function createHttpService(baseURL) {
    const client = axios.create({
        baseURL,
        timeout: TIMEOUT_MS,
        // Strict parsing turns a Wi-Fi sign-in page into a failure.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
    });

    async function send(request) {
        const response = await client.request(request).catch(({ response: refusal }) => {
            const sentence = refusal?.data?.error;
            throw typeof sentence === 'string' ? new BackendError(sentence, refusal.status) : new BackendError();
        });
        if (!response.data) throw new BackendError();
        return response.data;
    }

    return {
        get: (url, params) => send({ url, params }),
        post: (url, data) => send({ method: 'post', url, data }),
        openSocket: (url, params) => new WebSocket(client.getUri({ url, params }).replace(/^http/, 'ws')),
    };
}
