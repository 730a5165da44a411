import { REASON_WORDS } from '../constants/hideReasons.js';
import { HOUR_MS } from '../rules/calendar.js';
import encodeText from './encodeText.js';
import { fullName } from './format.js';
import { openingWords } from './openingWords.js';

const ROOM_TO_WRITE = '\n\n\n';
const CAUSE_MAX = 400;
// An error's own words can quote a request or a stored record.
const DEGREES = /-?\b\d{1,3}\.\d{3,}/g;

// A name with a line break in it must not pass for another fact.
const oneLine = (text) => text.replace(/\s+/g, ' ');

function causeLines(cause) {
    const status = cause.detail ?? cause.code;
    return [`Cause: ${String(cause).replace(DEGREES, '…').slice(0, CAUSE_MAX)}`, status && `Status: ${status}`];
}

/** `facts` are lines about what went wrong, and join the footer. `opening` is the first line, above room to write. */
export function supportMail({ topic = 'Support', opening = '', facts = [] }, { address, version, platform, plan }) {
    const details = [...facts, `App: Whimbout ${version}`, `Platform: ${platform}`, `Plan: ${plan}`]
        .filter(Boolean)
        .map(oneLine)
        .join('\n');
    // RFC 6068 wants every line break in a body as CRLF.
    const body = `${oneLine(opening)}${ROOM_TO_WRITE}---\n${details}`.replaceAll('\n', '\r\n');
    const subject = oneLine(`Whimbout: ${topic}`);
    const recipient = encodeText(address).replace('%40', '@');

    return { address, details, url: `mailto:${recipient}?subject=${encodeText(subject)}&body=${encodeText(body)}` };
}

/** Each cause is an error, a sentence, or nothing. */
export function aboutFailure(topic, ...causes) {
    return { topic, facts: [`What failed: ${topic}`, ...causes.filter(Boolean).flatMap(causeLines)] };
}

/** `town` is the label of the town nearest the player, who has seen it on the button. */
export function aboutMissingTown(town, categoryName) {
    return {
        topic: `Places near ${town}`,
        opening: `Please add more places near ${town}.`,
        facts: [`Town: ${town}`, `Category: ${categoryName}`],
    };
}

/** "Fri, 08 Jan 2027 19:30", on the place's own clock where that is known. */
function localTime({ utcOffsetMinutes }, nowMs) {
    const time = new Date(nowMs + ((utcOffsetMinutes ?? 0) / 60) * HOUR_MS).toUTCString().replace(/:\d\d GMT$/, '');
    return utcOffsetMinutes == null ? `${time} UTC` : time;
}

/** All that the operator needs to correct a place, so that the player need type nothing. */
export function aboutPlace(entrant, reason, nowMs) {
    const { place, card } = entrant;
    const { label, opening } = REASON_WORDS[reason];
    const status = openingWords(entrant, nowMs);

    return {
        topic: `${label}: ${place.name}`,
        opening,
        facts: [
            `Reason: ${label}`,
            `Place: ${fullName(place)}`,
            `Source: ${place.providerId}`,
            `Hours shown: ${place.hoursText?.join('; ') || 'None'}`,
            status && `Status shown: ${status.text}`,
            `Card: ${card.teaser}`,
            `Local time: ${localTime(place, nowMs)}`,
        ],
    };
}
