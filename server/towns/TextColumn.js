/** Lines of text kept as one string, since half a million would be slow to make and costly to hold. */
export class TextColumn {
    static from(lines) {
        return new TextColumn(`${lines.join('\n')}\n`, lines.length);
    }

    constructor(text, length) {
        this.text = text;
        this.length = length;
        this.starts = new Uint32Array(length + 1);
        for (let row = 0; row < length; row++) this.starts[row + 1] = text.indexOf('\n', this.starts[row]) + 1;
    }

    at(row) {
        return this.text.slice(this.starts[row], this.starts[row + 1] - 1);
    }

    /** The code of one character of a line. Just past its end comes the newline, which sorts before any letter. */
    codeAt(row, position) {
        return this.text.charCodeAt(this.starts[row] + position);
    }
}
