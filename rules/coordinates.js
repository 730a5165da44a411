// A point as maps apps copy it: "51.5074, -0.1278", "51,5074° N, 0,1278° W", 51°30'26.6"N 0°07'40.1"W, or in a link.
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DEGREES = String.raw`-?(?:${NUMBER} ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER} ?(?:"|''))?|(?= [A-Z]|$)))?|\d{1,3}[.,]\d+)`;
const SEPARATOR = String.raw`(?: ?[,;/~] ?| |&\w+=)`;
const [LAT, LNG] = [`(?<lat>${DEGREES})`, `(?<lng>${DEGREES})`];
const [NORTH, EAST] = ['(?<latSide>[NSZ])', '(?<lngSide>[EWOVLÖØ])'];

const PATTERNS = [
    `${LAT} ?${NORTH}${SEPARATOR}?${LNG} ?${EAST}`,
    `${LNG} ?${EAST}${SEPARATOR}?${LAT} ?${NORTH}`,
    `${NORTH} ?${LAT}${SEPARATOR}${EAST} ?${LNG}`,
    // A letter beside a bare pair may be a side that is not known here, and a guess could be in the wrong half of the world.
    String.raw`(?<!\b[NSZ] ?)${LAT}${SEPARATOR}\+?${LNG}(?![°'"]| ?\p{L}(?!\p{L}))`,
].map((pattern) => new RegExp(String.raw`(?<![\d.-])${pattern}(?!\.?\d)`, 'iu'));

// Zuid is Dutch, and Väst and Vest are Nordic. O is east in German and Dutch, but west in French, Spanish and Italian.
const SIGNS = { S: [-1], Z: [-1], W: [-1], V: [-1], O: [1, -1] };

// Marks that look alike, escapes in links, and the zoom that an OpenStreetMap link puts first.
const REWRITES = [
    [/[º˚]/g, '°'],
    [/[′’‘´]/g, "'"],
    [/[″”“]/g, '"'],
    [/[−–]/g, '-'],
    [/#map=[\d.]+/, ' '],
    [/%2C/gi, ','],
    [/(\s|%20)+/g, ' '],
];

function readDegrees(text, side = '') {
    const [degrees, minutes = 0, seconds = 0] = text.match(/[\d.,]+/g).map((part) => Number(part.replace(',', '.')));
    const size = minutes < 60 && seconds <= 60 ? Number((degrees + minutes / 60 + seconds / 3600).toFixed(6)) : NaN;
    const signs = text.startsWith('-') ? [-1] : (SIGNS[side.toUpperCase()] ?? [1]);
    return signs.map((sign) => sign * size);
}

/** Null when the text holds no coordinates. Else the points it can mean: mostly one, and none if off the globe. */
export function readPoints(text) {
    const plain = REWRITES.reduce((done, [from, to]) => done.replace(from, to), text).normalize('NFKC');
    const groups = PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean)?.groups;
    if (!groups) return null;
    const [lat] = readDegrees(groups.lat, groups.latSide);
    return readDegrees(groups.lng, groups.lngSide)
        .filter((lng) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)
        .map((lng) => ({ lat, lng }));
}

/** A town query as it may leave the phone: a pasted point is rounded like any other position. */
export function blurCoordinates(text) {
    const [point, mirrored] = readPoints(text) ?? [];
    if (!point) return text;
    const [lat, lng] = [point.lat.toFixed(3), point.lng.toFixed(3)];
    return mirrored ? `${lat} N, ${lng} O` : `${lat}, ${lng}`;
}
