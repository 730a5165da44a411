import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { palette } from '../../styles/palette.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import LiveRegion from '../LiveRegion.js';
import Screen from '../Screen.js';
import BadgeLane from './BadgeLane.js';
import CardPair from './CardPair.js';
import Countdown from './Countdown.js';
import StageMarker from './StageMarker.js';

const LeaveButton = memo(function LeaveButton({ onPress }) {
    return <IconButton icon={X} label="Leave the game" onPress={onPress} testID="back" />;
});

/** The playing field of solo and group games. `lastPick` is `{ index, reaction }`, and `warning` replaces the hint. */
export default function Arena({ countdown, lastPick, hint, warning, onLeave, ...pair }) {
    const header = (
        <Countdown now={pair.now} {...countdown}>
            <LeaveButton onPress={onLeave} />
            <StageMarker matchups={pair.matchups} />
        </Countdown>
    );

    return (
        <Screen header={header} fixed>
            <BadgeLane lastPick={lastPick} />
            <CardPair {...pair} />
            <LiveRegion text={warning}>
                <AppText
                    variant="chip"
                    color={warning ? palette.amber : palette.textSoft}
                    centred
                    maxFontSizeMultiplier={FIXED_BOX_SCALE}
                >
                    {warning ?? hint}
                </AppText>
            </LiveRegion>
        </Screen>
    );
}
