import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { calendarDate, dotted, fullName } from '../utils/format.js';
import { winnerOf } from '../utils/gameSummary.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

const UNREADABLE = { icon: TriangleAlert, title: "This game can't be read", subtitle: 'Your other games are safe' };
const UNFINISHED = { abandoned: 'Abandoned', playing: 'Result not saved' };

function describe(game, isUnrevealed, onOpen) {
    const category = CATEGORY_LOOKS[game.category];
    const subtitle = dotted([category?.name, game.mode === 'group' && 'Group', calendarDate(game.startedAt)]);
    const picture = (emoji) => <Disc emoji={emoji ?? category?.emoji} hue={category?.hue} size={40} />;
    if (game.state !== 'done') return { start: picture(), title: UNFINISHED[game.state], subtitle };
    if (isUnrevealed) return { start: picture(), title: 'Your winner is waiting', subtitle, onPress: onOpen };

    const { place, card } = winnerOf(game);
    const title = fullName(place);
    return {
        start: picture(card.emoji),
        title,
        subtitle,
        'aria-label': `${title}. ${subtitle}. Gut Score ${game.gutScore}`,
        end: (
            <AppText variant="heading" color={palette.accentText}>
                {game.gutScore}
            </AppText>
        ),
        onPress: onOpen,
    };
}

export default function HistoryRow({ game, isUnrevealed, onOpen, onDelete }) {
    const row = game ? describe(game, isUnrevealed, onOpen) : UNREADABLE;

    return (
        <View style={styles.frame}>
            <Row testID="history-row" style={styles.row} {...row} />
            <IconButton icon={Trash} label={`Delete: ${row.title}`} bare onPress={onDelete} testID="delete-game" />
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
