import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { calendarDate, fullName } from '../utils/format.js';
import { winnerOf } from '../utils/gameSummary.js';
import AppText from './AppText.js';
import Emoji from './Emoji.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

const UNREADABLE = { icon: TriangleAlert, title: "This game can't be read", subtitle: 'Your other games are safe' };

function describe(game, onOpen) {
    const { name, emoji } = CATEGORY_LOOKS[game.category];
    const row = {
        start: <Emoji size={22}>{emoji}</Emoji>,
        subtitle: [name, game.mode === 'group' && 'Group', calendarDate(game.startedAt)].filter(Boolean).join(' · '),
    };
    if (game.state !== 'done') return { ...row, title: 'Abandoned' };

    const title = fullName(winnerOf(game).place);
    return {
        ...row,
        title,
        'aria-label': `${title}. ${row.subtitle}. Gut Score ${game.gutScore}`,
        end: (
            <AppText variant="heading" color={palette.accentText}>
                {game.gutScore}
            </AppText>
        ),
        onPress: () => onOpen(game),
    };
}

export default function HistoryRow({ game, onOpen, onDelete }) {
    const row = game ? describe(game, onOpen) : UNREADABLE;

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
    row: { flex: 1, paddingRight: 0, borderWidth: 0 },
});
