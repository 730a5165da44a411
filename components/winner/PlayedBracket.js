import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { FINAL_ROUND, ROUND_NAMES } from '../../constants/rounds.js';
import { loserId } from '../../rules/bracket.js';
import { REACTION_LOOKS } from '../../styles/looks.js';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { fullName, seconds } from '../../utils/format.js';
import { entrant } from '../../utils/gameSummary.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import SectionLabel from '../SectionLabel.js';

const LAST_ROUND_FIRST = [3, 2, 1];
const AUTO_PICK_WORDS = { solo: 'Clock', group: 'No vote' };

function Contender({ card, place, didAdvance, showsTeaser }) {
    return (
        <View accessible style={styles.contender}>
            <View style={styles.tick}>{didAdvance && <Check size={16} color={palette.accentText} />}</View>
            <View style={styles.fill}>
                <AppText variant="strong" color={didAdvance ? palette.text : palette.textSoft} testID="bracket-name">
                    {fullName(place)}
                </AppText>
                {showsTeaser && <AppText variant="small">{card.teaser}</AppText>}
            </View>
        </View>
    );
}

function PickTime({ matchup, mode }) {
    if (matchup.bye) return <AppText variant="small">Bye</AppText>;
    if (matchup.auto) return <AppText variant="small">{AUTO_PICK_WORDS[mode]}</AppText>;

    const { icon: Icon, hue } = REACTION_LOOKS[matchup.reaction] ?? {};
    return (
        <View style={styles.time}>
            {Icon && <Icon size={16} color={hue} />}
            <AppText variant="chip" color={hue} testID="pick-time">{`${seconds(matchup.decisionMs, 2)} s`}</AppText>
        </View>
    );
}

function PlayedMatchup({ game, matchup }) {
    const winnerFirst = matchup.bye ? [matchup.pickedId] : [matchup.pickedId, loserId(matchup)];

    return (
        <Panel style={styles.matchup}>
            <View style={[styles.fill, styles.contenders]}>
                {winnerFirst.map((id) => (
                    <Contender
                        key={id}
                        didAdvance={id === matchup.pickedId}
                        showsTeaser={matchup.round === 1}
                        {...entrant(game, id)}
                    />
                ))}
            </View>
            <PickTime matchup={matchup} mode={game.mode} />
        </Panel>
    );
}

export default function PlayedBracket({ game }) {
    return LAST_ROUND_FIRST.map((round) => (
        <Fragment key={round}>
            <SectionLabel>{round === FINAL_ROUND ? ROUND_NAMES[round] : `${ROUND_NAMES[round]}s`}</SectionLabel>
            {game.matchups
                .filter((matchup) => matchup.round === round)
                .map((matchup) => (
                    <PlayedMatchup key={matchup.aId} game={game} matchup={matchup} />
                ))}
        </Fragment>
    ));
}

const styles = StyleSheet.create({
    matchup: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
    contenders: { gap: space.tight },
    contender: { flexDirection: 'row', gap: space.tight },
    tick: { width: 16, paddingTop: 2 },
    time: { alignItems: 'center', gap: 2 },
    fill: { flex: 1 },
});
