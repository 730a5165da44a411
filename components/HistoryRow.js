import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import useRoom from '../styles/useRoom.js';
import { calendarDate, dotted, fullName } from '../utils/format.js';
import { winnerOf } from '../utils/gameSummary.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

const UNREADABLE = { icon: TriangleAlert, title: "This game can't be read", subtitle: 'Your other games are safe' };
const UNFINISHED = { abandoned: 'Abandoned', playing: 'Result not saved' };

function describe(game, isUnrevealed) {
    if (game.state !== 'done') return { title: UNFINISHED[game.state] };
    if (isUnrevealed) return { title: 'Your winner is waiting', score: game.gutScore };
    const { place, card } = winnerOf(game);
    return { title: fullName(place), emoji: card.emoji, score: game.gutScore };
}

const BareRow = (props) => <Row testID="history-row" style={styles.row} {...props} />;

function GameRow({ game, title, emoji, score = null, onOpen }) {
    const { hasLargeText } = useRoom();
    const category = CATEGORY_LOOKS[game.category];
    const facts = [category?.name, game.mode === 'group' && 'Group', calendarDate(game.startedAt)];
    const factsAndScore = [...facts, score !== null && `Gut Score ${score}`];
    const row = {
        title,
        ...(game.state === 'done' && { onPress: onOpen, 'aria-label': `${title}. ${dotted(factsAndScore)}` }),
    };

    if (hasLargeText) return <BareRow {...row} subtitle={factsAndScore} end={null} />;
    return (
        <BareRow
            {...row}
            start={<Disc emoji={emoji ?? category?.emoji} hue={category?.hue} size={40} />}
            subtitle={facts}
            end={
                <AppText variant="heading" color={palette.accentText}>
                    {score}
                </AppText>
            }
        />
    );
}

export default function HistoryRow({ game, isUnrevealed, onOpen, onDelete }) {
    const words = game ? describe(game, isUnrevealed) : UNREADABLE;

    return (
        <View style={styles.frame}>
            {game ? <GameRow game={game} onOpen={onOpen} {...words} /> : <BareRow {...words} />}
            <IconButton icon={Trash} label={`Delete: ${words.title}`} bare onPress={onDelete} testID="delete-game" />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        ...surfaces.card,
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: space.gap,
        borderRadius: radius.row,
    },
    row: { flex: 1, paddingLeft: space.gap, paddingRight: 0, borderWidth: 0 },
});
