/** Makes any text safe as one value in a link. `encodeURIComponent` alone throws on half an emoji and keeps `!'()*`. */
export default function encodeText(text) {
    const wellFormed = text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|([\uD800-\uDFFF])/g, (pair, half) =>
        half ? '\uFFFD' : pair,
    );
    return encodeURIComponent(wellFormed).replace(
        /[!'()*]/g,
        (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}
