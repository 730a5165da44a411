// Letters whose stroke or ligature Unicode does not decompose.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const PLAIN_TEXT = /^[ -~]*$/;

/** Drops case, accents and width, so that text compares as people mean it. */
export function fold(text) {
    if (PLAIN_TEXT.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/\p{M}/gu, '')
        .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);
}
