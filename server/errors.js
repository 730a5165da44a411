import { logFailure } from './log.js';
import { Refusal } from './refusal.js';
import { validationSentence } from './validation.js';

export const REFUSAL_STATUS = {
    invalid: 400,
    forbidden: 403,
    'not-found': 404,
    conflict: 409,
    locked: 423,
    'too-many': 429,
};

const FRAMEWORK_SENTENCES = {
    FST_ERR_CTP_BODY_TOO_LARGE: 'The request body is too large.',
    FST_ERR_CTP_EMPTY_JSON_BODY: 'The request body is empty.',
    FST_ERR_CTP_INVALID_JSON_BODY: 'The request body is not valid JSON.',
    FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request body as application/json.',
    FST_ERR_BAD_URL: 'The address is not a valid URL.',
    FST_ERR_MAX_PARAM_LENGTH: 'The address is too long.',
};

/** Every error leaves as `{ error }`, a sentence for people. */
export function sendError(error, request, reply) {
    const answer = (status, sentence) => void reply.code(status).send({ error: sentence });

    if (error instanceof Refusal) return answer(REFUSAL_STATUS[error.kind], error.message);
    if (error.validation) return answer(400, validationSentence(error.validation[0]));
    if (error.statusCode < 500) return answer(error.statusCode, FRAMEWORK_SENTENCES[error.code] ?? error.message);

    logFailure(`${request.method} ${request.routeOptions.url}`, error);
    return answer(500, 'Something went wrong on our side. Please try again.');
}
