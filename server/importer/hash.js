/** A number of 52 bits for a text. With the 32 of a CRC, a few names in any large city would share one. */
export function hashOf(text) {
    let [low, high] = [0x811c9dc5 | 0, text.length];
    for (let at = 0; at < text.length; at++) {
        low = Math.imul(low ^ text.charCodeAt(at), 0x01000193);
        high = Math.imul(high ^ (high >>> 15) ^ text.charCodeAt(at), 0x5bd1e995);
    }
    return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
