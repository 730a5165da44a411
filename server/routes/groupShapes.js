import * as v from 'valibot';
import { FINAL_INDEX } from '../../rules/bracket.js';
import { Deck, integer, PlaceId, text } from '../../rules/shapes.js';

// Its length is judged by rules/group.js, which counts characters as people do.
const nickname = v.string();

export const CreateBody = v.object({ receipt: text(16_000), nickname, ...Deck.entries });
export const ReopenBody = v.object({ ...CreateBody.entries, reopenToken: text(100) });
export const JoinBody = v.object({ nickname });
export const PlayerBody = v.object({ playerId: text(100) });
export const VoteBody = v.object({
    ...PlayerBody.entries,
    cardId: PlaceId,
    matchup: v.nullish(integer(0, FINAL_INDEX)),
    decisionMs: v.nullish(v.pipe(v.number(), v.finite(), v.minValue(0))),
});
