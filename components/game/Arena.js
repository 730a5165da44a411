import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { currentIndex, FINAL_INDEX } from '../../rules/bracket.js';
import IconButton from '../IconButton.js';
import Screen from '../Screen.js';
import CardPair from './CardPair.js';
import Countdown from './Countdown.js';
import ReactionGlow from './ReactionGlow.js';
import ReactionLane from './ReactionLane.js';
import RoundCall from './RoundCall.js';
import StageMarker from './StageMarker.js';

const LeaveButton = memo(function LeaveButton({ onPress }) {
    return <IconButton icon={X} label="Leave the game" onPress={onPress} testID="back" />;
});

/** The playing field of solo and group games. `lastPick` comes from `judgePick`, and `warning` replaces the hint. */
export default function Arena({ countdown, lastPick, hint, warning, onLeave, ...pair }) {
    const open = currentIndex(pair.matchups);
    const stage = { matchups: pair.matchups, index: open === -1 ? FINAL_INDEX : open };
    const header = (
        <Countdown now={pair.now} {...countdown}>
            <LeaveButton onPress={onLeave} />
            <StageMarker {...stage} />
        </Countdown>
    );

    return (
        <Screen backdrop={<ReactionGlow pick={lastPick} />} header={header} fixed>
            <CardPair {...pair}>
                <ReactionLane pick={lastPick}>
                    <RoundCall hint={hint} warning={warning} {...stage} />
                </ReactionLane>
            </CardPair>
        </Screen>
    );
}
