import { AUTO_PICK_MS, createMatchups, currentIndex, lowerSeedId, settleMatchup } from '../../rules/bracket.js';
import { reactionFor } from '../../rules/reactions.js';
import { gutScore, totalDecisionMs } from '../../rules/score.js';

const MISSED_VOTE = { decisionMs: AUTO_PICK_MS, auto: true };

/** One bracket played by many: who voted for what and how fast. It has no clock, and knows players by seat alone. */
export class Ballot {
    constructor(cards) {
        this.cards = cards;
        this.matchups = createMatchups(cards);
        this.votesByMatchup = this.matchups.map(() => new Map());
    }

    /** The matchup being voted on, or -1 once there is a winner. */
    get index() {
        return currentIndex(this.matchups);
    }

    get pair() {
        return this.matchups[this.index];
    }

    /** The votes in the current matchup, by seat. */
    get votes() {
        return this.votesByMatchup[this.index];
    }

    cast(seat, votedId, decisionMs) {
        const reaction = reactionFor(decisionMs, this.matchupsFor(seat).slice(0, this.index));
        this.votes.set(seat, { votedId, decisionMs, reaction });
    }

    settle() {
        const { aId, bId } = this.pair;
        const leadOfA = [...this.votes.values()].reduce((lead, { votedId }) => lead + (votedId === aId ? 1 : -1), 0);
        const favourite = leadOfA > 0 ? aId : bId;
        const pickedId = leadOfA === 0 ? lowerSeedId(this.cards, this.pair) : favourite;
        this.matchups = settleMatchup(this.matchups, this.index, { pickedId });
    }

    /** The group's picks, with one player's own votes, times and reactions. */
    matchupsFor(seat) {
        return this.matchups.map((matchup, index) => {
            const vote = this.votesByMatchup[index].get(seat);
            if (vote) return { ...matchup, ...vote };
            return matchup.pickedId === null || matchup.bye ? matchup : { ...matchup, ...MISSED_VOTE };
        });
    }

    /** Best first. Ranking on time, which the score only rounds, also separates equal scores. */
    scores(players) {
        return players
            .map(({ seat, nickname }) => ({ seat, nickname, matchups: this.matchupsFor(seat) }))
            .sort((a, b) => totalDecisionMs(a.matchups) - totalDecisionMs(b.matchups))
            .map(({ seat, nickname, matchups }) => ({ seat, nickname, gutScore: gutScore(matchups) }));
    }
}
