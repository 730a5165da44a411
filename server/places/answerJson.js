import { isOpenAt } from '../hours/spans.js';

const [HEAD, FOOT] = ['{"places":[', ']}'];

// Spans fall on whole minutes, and a small integer turns into text several times faster than a 13-digit one.
const epochJson = (ms) => `${(ms / 10000) | 0}0000`;

function listJson(spans) {
    let json = '';
    for (const span of spans) json += `${json && ','}[${epochJson(span[0])},${epochJson(span[1])}]`;
    return json;
}

function spansJson({ openSpans, unknownSpans }) {
    return `${listJson(openSpans)}${unknownSpans.length ? `],"unknownSpans":[${listJson(unknownSpans)}` : ''}]},`;
}

/** What follows a place's stored JSON, up to its spans. Places in one zone share these bytes. */
function timeFields(clock, fetchedAt) {
    const change = clock.change ? `,"clockChange":${JSON.stringify(clock.change)}` : '';
    const start = `,"utcOffsetMinutes":${clock.offset}${change},"fetchedAt":"${fetchedAt}","openNow":`;
    return {
        clock,
        noHours: Buffer.from(`${start}null,"openSpans":null},`),
        open: Buffer.from(`${start}true,"openSpans":[`),
        closed: Buffer.from(`${start}false,"openSpans":[`),
        unknown: Buffer.from(`${start}null,"openSpans":[`),
    };
}

function fieldsFor(spans, fields, nowMs) {
    if (!spans) return fields.noHours;
    if (isOpenAt(spans, nowMs)) return fields.open;
    return spans.unknownSpans[0]?.[0] <= nowMs ? fields.unknown : fields.closed;
}

/** The body of GET /places: each pick's stored JSON, closed with the fields that depend on the time. */
export function answerJson(picks, nowMs) {
    if (picks.length === 0) return Buffer.from(HEAD + FOOT);
    const fetchedAt = new Date(nowMs).toISOString();
    let fields = null;
    let size = HEAD.length + FOOT.length - ','.length;

    const pieces = picks.map(({ tile, row, spans }) => {
        const clock = tile.clockAt(row, nowMs);
        if (fields?.clock !== clock) fields = timeFields(clock, fetchedAt);
        const stored = tile.jsonAt(row);
        const shared = fieldsFor(spans, fields, nowMs);
        const ending = spans ? spansJson(spans) : '';
        size += stored.length + shared.length + ending.length;
        return { stored, shared, ending };
    });

    const body = Buffer.allocUnsafe(size);
    let at = body.write(HEAD);
    for (const { stored, shared, ending } of pieces) {
        body.set(stored, at);
        body.set(shared, at + stored.length);
        at += stored.length + shared.length;
        if (ending) at += body.write(ending, at, 'latin1');
    }
    body.write(FOOT, at - ','.length);
    return body;
}
