import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useMemo } from 'react';
import { currentIndex, FINAL_INDEX } from '../../rules/bracket.js';
import IconButton from '../IconButton.js';
import Screen from '../Screen.js';
import CardPair from './CardPair.js';
import Countdown from './Countdown.js';
import ReactionGlow from './ReactionGlow.js';
import ReactionLane from './ReactionLane.js';
import RoundCall from './RoundCall.js';
import StageMarker from './StageMarker.js';
import useIsRecent from './useIsRecent.js';

const LONGEST_DEFERRAL_MS = 50;

/** React starts a deferred render again after each urgent one, so on a slow device it could wait for seconds. */
function useBrieflyDeferred(value) {
    const deferred = useDeferredValue(value);
    return useIsRecent(value, LONGEST_DEFERRAL_MS) ? deferred : value;
}

const LeaveButton = memo(function LeaveButton({ onPress }) {
    return <IconButton icon={X} label="Leave the game" onPress={onPress} testID="back" />;
});

function stageOf(matchups) {
    const open = currentIndex(matchups);
    return { matchups, index: open === -1 ? FINAL_INDEX : open };
}

const Scoreboard = memo(function Scoreboard({ matchups, onLeave, ...countdown }) {
    return (
        <Countdown {...countdown}>
            <LeaveButton onPress={onLeave} />
            <StageMarker {...stageOf(matchups)} />
        </Countdown>
    );
});

const BetweenCards = memo(function BetweenCards({ pick, matchups, ...words }) {
    return (
        <ReactionLane pick={pick}>
            <RoundCall {...words} {...stageOf(matchups)} />
        </ReactionLane>
    );
});

/** The playing field of solo and group games. `lastPick` comes from `judgePick`, and `warning` replaces the hint. */
export default function Arena({ countdown, lastPick, hint, warning, onLeave, ...pair }) {
    const latest = useMemo(() => ({ matchups: pair.matchups, pick: lastPick, hint }), [pair.matchups, lastPick, hint]);
    // The next pair is drawn first, and all that is round it just after.
    const shown = useBrieflyDeferred(latest);

    return (
        <Screen
            fixed
            backdrop={<ReactionGlow pick={shown.pick} />}
            header={<Scoreboard matchups={shown.matchups} now={pair.now} onLeave={onLeave} {...countdown} />}
        >
            <CardPair {...pair}>
                <BetweenCards {...shown} warning={warning} />
            </CardPair>
        </Screen>
    );
}
