import useIsRecent from './useIsRecent.js';

export const REACTION_MS = 600;

/** A pick's reaction for as long as it shows, and otherwise null. */
export default function useShownReaction(pick) {
    return (useIsRecent(pick, REACTION_MS) && pick?.reaction) || null;
}
