const [HEAD, FOOT] = ['{"places":[', ']}'];

// Spans fall on whole minutes, and a small integer turns into text several times faster than a 13-digit one.
const epochJson = (ms) => `${(ms / 10000) | 0}0000`;

function spansJson(openSpans) {
    let json = '';
    for (const [opens, closes] of openSpans) json += `${json && ','}[${epochJson(opens)},${epochJson(closes)}]`;
    return json;
}

/** What follows a place's stored JSON, up to its spans. Places in one zone share these bytes. */
function timeFields(offset, fetchedAt) {
    const start = `,"utcOffsetMinutes":${offset},"fetchedAt":"${fetchedAt}","openNow":`;
    return {
        offset,
        unknown: Buffer.from(`${start}null,"openSpans":null},`),
        open: Buffer.from(`${start}true,"openSpans":[`),
        shut: Buffer.from(`${start}false,"openSpans":[`),
    };
}

/** The body of GET /places: each pick's stored JSON, closed with the fields that depend on the time. */
export function answerJson(picks, nowMs) {
    if (picks.length === 0) return Buffer.from(HEAD + FOOT);
    const fetchedAt = new Date(nowMs).toISOString();
    let fields = null;
    let size = HEAD.length + FOOT.length - ','.length;

    const pieces = picks.map(({ source, slot, openSpans }) => {
        const { offset } = source.clockAt(slot, nowMs);
        if (fields?.offset !== offset) fields = timeFields(offset, fetchedAt);
        const stored = source.jsonAt(slot);
        const isOpen = openSpans?.length > 0 && openSpans[0][0] <= nowMs;
        const shared = openSpans ? (isOpen ? fields.open : fields.shut) : fields.unknown;
        const spans = openSpans ? `${spansJson(openSpans)}]},` : '';
        size += stored.length + shared.length + spans.length;
        return { stored, shared, spans };
    });

    const body = Buffer.allocUnsafe(size);
    let at = body.write(HEAD);
    for (const { stored, shared, spans } of pieces) {
        body.set(stored, at);
        body.set(shared, at + stored.length);
        at += stored.length + shared.length;
        if (spans) at += body.write(spans, at, 'latin1');
    }
    body.write(FOOT, at - ','.length);
    return body;
}
