// A phone measures text only by drawing it, which takes a frame. These widths, in ems, are never under Montserrat
// Bold's, so text sized by them fits on the first frame.
const LETTER_WIDTHS = [
    [/[ ',.:;!ijlI]/, 0.33],
    [/[-()/frt1]/, 0.44],
    [/[acesvxyz]/, 0.64],
    [/[^\WA-Zmw]|[$?–]/, 0.7],
    [/[A-LN-VX-Z&]/, 0.85],
];
const WIDEST_LETTER = 1.17;
const LEAST_FONT_SIZE = 12;
const LEADING = 1.22;

const letterWidth = (letter) => LETTER_WIDTHS.find(([pattern]) => pattern.test(letter))?.[1] ?? WIDEST_LETTER;

export const widthInEms = (text) => [...text].reduce((width, letter) => width + letterWidth(letter), 0);

// Chinese and Japanese have no spaces, and a line may end after any character.
const WORD_BREAK = / |(?=[\u3040-\u9FFF])/;

const wordWidths = (text) => text.split(WORD_BREAK).map(widthInEms);

/** How many rows a list of widths wraps into. One that is wider than the room breaks across rows. */
export function countRows(widths, gap, room) {
    let rows = 0;
    let used = Infinity;
    for (const width of widths) {
        used += gap + width;
        if (used > room) [rows, used] = [rows + Math.ceil(width / room), width];
    }
    return rows;
}

export function textHeight(text, { fontSize, lineHeight }, width) {
    return countRows(wordWidths(text), letterWidth(' '), width / fontSize) * lineHeight;
}

export function typeOfSize(size) {
    const fontSize = Math.max(LEAST_FONT_SIZE, Math.floor(size));
    return { fontSize, lineHeight: Math.ceil(fontSize * LEADING) };
}

/** The largest type, up to `wantedSize`, in which a text fits a box with no word broken. */
export function fitText(text, wantedSize, { width, height = Infinity }) {
    const type = typeOfSize(Math.min(wantedSize, width / Math.max(...wordWidths(text))));
    const isDone = type.fontSize === LEAST_FONT_SIZE || textHeight(text, type, width) <= height;
    return isDone ? type : fitText(text, type.fontSize - 1, { width, height });
}
