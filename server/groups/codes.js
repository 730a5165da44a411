import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '../../rules/group.js';

const PLAYER_ID_BYTES = 16;
const SECRET_BYTES = 32;

const oneOf = (characters) => characters[randomInt(characters.length)];

export function randomCode(firstCharacters) {
    return Array.from({ length: CODE_LENGTH }, (_, at) => oneOf(at === 0 ? firstCharacters : CODE_ALPHABET)).join('');
}

export function randomPlayerId() {
    return randomBytes(PLAYER_ID_BYTES).toString('base64url');
}

/** Proof that a host once held a code. It is signed and not stored, because a closed group leaves nothing behind. */
export function createReopenTokens() {
    const secret = randomBytes(SECRET_BYTES);
    const issue = (code) => createHmac('sha256', secret).update(code).digest('base64url');

    function isRight(code, token) {
        const [expected, given] = [Buffer.from(issue(code)), Buffer.from(token)];
        return expected.length === given.length && timingSafeEqual(expected, given);
    }

    return { issue, isRight };
}
