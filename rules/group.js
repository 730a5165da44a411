export const CODE_LENGTH = 5;
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const MIN_PLAYERS = 2;
export const MAX_PLAYERS = 8;
export const NICKNAME_MAX = 16;
export const VOTE_WINDOW_MS = 6000;
export const HEARTBEAT_MS = 1000;
export const SESSION_MS = 30 * 60 * 1000;
export const CODE_HELD_MS = 5 * 60 * 1000;
// Normalizing a run of accents takes quadratic time, so no longer text is worked on. Sixteen of any emoji fit.
export const TYPED_MAX = 400;

const INVITE_PREFIX = 'whimbout://join/';
const CODE_IN_INVITE = new RegExp(`${INVITE_PREFIX}([a-z0-9]*)`, 'i');

export function inviteLink(code) {
    return INVITE_PREFIX + code;
}

/** The code in whatever was typed or pasted. Wrong characters stay, so that `codeProblem` can name them. */
export function cleanCode(text) {
    const plain = text.slice(0, TYPED_MAX).normalize('NFKC');
    const code = CODE_IN_INVITE.exec(plain)?.[1] ?? plain;
    return code.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

/** Null, or a sentence that says why a cleaned code cannot be right. */
export function codeProblem(code) {
    if (code === '') return `Enter the ${CODE_LENGTH}-character code.`;
    if (/[^A-Z0-9]/.test(code)) return 'Codes use only the letters A–Z and the digits 2–9.';
    if (code.length <= CODE_LENGTH && /[OI01]/.test(code)) return 'Codes never contain O, I, 0 or 1.';
    return code.length === CODE_LENGTH ? null : `A code has ${CODE_LENGTH} characters, and this has ${code.length}.`;
}

// Hangul fillers and the empty Braille cell count as letters or symbols, yet draw nothing.
const BLANKS = /[\s\u115f\u1160\u2800\u3164\uffa0]+/g;
// Joiners and tags stay, because emoji and several scripts are spelled with them.
const CONTROLS = /(?![\t-\r]|\u200c|\u200d|[\u{e0020}-\u{e007f}])[\p{Cc}\p{Cf}\p{Cs}]/gu;
const VISIBLE = /[^\s\p{M}\p{Cf}]/u;
const UNSEEN = /\p{Cf}|\ufe0e|\ufe0f/gu;
// What a person counts as one character: a flag or any other base, with its accents, skin tone and joined emoji.
const CHARACTER =
    /(?:[\u{1f1e6}-\u{1f1ff}]{2}|.)(?:\u200d[\u2190-\u2bff\u{1f300}-\u{1faff}]|[\u{1f3fb}-\u{1f3ff}\p{M}\p{Cf}]){0,7}/gu;

const charactersOf = (text) => text.match(CHARACTER) ?? [];
const asItReads = (nickname) => nickname.normalize('NFKC').toLowerCase().replace(UNSEEN, '');

export function cleanNickname(text) {
    return text.replace(CONTROLS, '').replace(BLANKS, ' ').trim().normalize('NFC');
}

/** Null, or a sentence that says why a nickname is refused. */
export function nicknameProblem(nickname) {
    const tooLong = `A nickname has at most ${NICKNAME_MAX} characters.`;
    if (nickname.length > TYPED_MAX) return tooLong;

    const clean = cleanNickname(nickname);
    if (!VISIBLE.test(clean)) return 'Enter a nickname with at least one letter, digit or emoji.';
    return charactersOf(clean).length > NICKNAME_MAX ? tooLong : null;
}

/** A clean nickname, numbered ("Sam 2") when it reads like one in `taken`, and still within the limit. */
export function distinctNickname(nickname, taken) {
    const readings = taken.map(asItReads);
    let candidate = nickname;
    for (let number = 2; readings.includes(asItReads(candidate)); number += 1) {
        const suffix = ` ${number}`;
        const stem = charactersOf(nickname).slice(0, NICKNAME_MAX - suffix.length);
        candidate = stem.join('').trim() + suffix;
    }
    return candidate;
}
