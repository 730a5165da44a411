export const MAX_SUGGESTIONS = 8;

/** The best few `{ town, score }` matches offered so far, sorted, with each town once. */
export class Shortlist {
    matches = [];
    scoreToBeat = 0;

    constructor(size = MAX_SUGGESTIONS) {
        this.size = size;
    }

    offer(match) {
        const { matches } = this;
        const held = matches.findIndex(({ town }) => town === match.town);
        if (match.score <= (matches[held]?.score ?? this.scoreToBeat)) return;
        if (held >= 0) matches.splice(held, 1);
        matches.splice(matches.findLastIndex(({ score }) => score >= match.score) + 1, 0, match);
        if (matches.length > this.size) matches.pop();
        this.scoreToBeat = matches[this.size - 1]?.score ?? 0;
    }
}
