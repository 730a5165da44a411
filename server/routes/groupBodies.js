import * as v from 'valibot';
import { Duration, GroupDeck, MatchupIndex, Secret } from '../../rules/groupShapes.js';
import { PlaceId, text } from '../../rules/shapes.js';

// `nicknameProblem` bounds it, since it counts characters as people do.
const nickname = v.string();
// A client that names its own id can ask twice and take one seat. It is a secret, so it is no shorter than ours.
const playerId = v.optional(v.pipe(Secret, v.minLength(22)));

export const CreateBody = v.object({ receipt: text(16_000), nickname, ...GroupDeck.entries });
export const ReopenBody = v.object({ ...CreateBody.entries, reopenToken: Secret, playerId });
export const JoinBody = v.object({ nickname, playerId });
export const PlayerBody = v.object({ playerId: Secret });
export const VoteBody = v.object({
    ...PlayerBody.entries,
    cardId: PlaceId,
    matchup: v.nullish(MatchupIndex),
    decisionMs: v.nullish(Duration),
});
