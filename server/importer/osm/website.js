// A semicolon or a space can be part of an address, so it ends one only where another, or a remark, begins.
const NEXT_ADDRESS =
    /[\s;,|]+(?=https?:\/\/|www\.)|[\s;]+(?=[\p{L}\d-]+(?:\.[\p{L}\d-]+)*\.(?!pdf|html?|php)\p{L}{2,}(?:$|[\s;/]))|;\s|;$|\s+\([^)]*\)$/iu;
const MAX_ADDRESS_LENGTH = 2000;

/** An http or https address, since the app opens it. Mappers often leave the scheme out. */
export function websiteOf(addresses) {
    const [text] = addresses?.trim().split(NEXT_ADDRESS, 1) ?? [];
    const url = text && URL.parse(/^[a-z]+:/i.test(text) ? text : `http://${text}`);
    return url &&
        /^https?:$/.test(url.protocol) &&
        url.hostname.includes('.') &&
        !url.username &&
        url.href.length <= MAX_ADDRESS_LENGTH
        ? url.href
        : undefined;
}
