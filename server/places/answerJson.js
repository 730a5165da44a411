const [HEAD, FOOT] = ['{"places":[', ']}'];

function hoursJson(openSpans, nowMs) {
    if (!openSpans) return ',"openNow":null,"openSpans":null';
    const openNow = openSpans.length > 0 && openSpans[0][0] <= nowMs;
    return `,"openNow":${openNow},"openSpans":${JSON.stringify(openSpans)}`;
}

/** The body of GET /places: each pick's stored JSON, closed with the fields that depend on the time. */
export function answerJson(picks, nowMs) {
    const fetchedAt = new Date(nowMs).toISOString();
    let size = HEAD.length + FOOT.length;
    const tails = picks.map(({ source, slot, openSpans }, index) => {
        const { offset } = source.clockAt(slot, nowMs);
        const comma = index < picks.length - 1 ? ',' : '';
        const tail = `${hoursJson(openSpans, nowMs)},"utcOffsetMinutes":${offset},"fetchedAt":"${fetchedAt}"}${comma}`;
        size += source.tables.jsonStarts[slot + 1] - source.tables.jsonStarts[slot] + tail.length;
        return tail;
    });

    const body = Buffer.allocUnsafe(size);
    let at = body.write(HEAD);
    picks.forEach(({ source, slot }, index) => {
        at += source.json.copy(body, at, source.tables.jsonStarts[slot], source.tables.jsonStarts[slot + 1]);
        at += body.write(tails[index], at, 'latin1');
    });
    body.write(FOOT, at);
    return body;
}
