/** A number of 52 bits for a text. Two texts in one city share one about once in ten thousand imports of the planet. */
export function hashOf(text) {
    let [low, high] = [0x811c9dc5 | 0, text.length];
    for (let at = 0; at < text.length; at++) {
        low = Math.imul(low ^ text.charCodeAt(at), 0x01000193);
        high = Math.imul(high ^ (high >>> 15) ^ text.charCodeAt(at), 0x5bd1e995);
    }
    return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
