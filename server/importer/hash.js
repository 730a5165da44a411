// V8 has too many forms of string to look a method up quickly on each.
const { charCodeAt } = String.prototype;

/**
 * A number of 52 bits for some texts, as if they were joined. With the 32 of a CRC, a few names in any large city would
 * share one.
 */
export function hashOf(texts) {
    let low = 0x811c9dc5 | 0;
    let high = 1;
    for (const text of texts) {
        for (let at = 0, end = text.length; at < end; at++) {
            const code = charCodeAt.call(text, at);
            low = Math.imul(low ^ code, 0x01000193);
            high = Math.imul(high ^ (high >>> 15) ^ code, 0x5bd1e995);
        }
    }
    return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
