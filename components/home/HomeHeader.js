import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

export default function HomeHeader({ onHistory, onSettings }) {
    return (
        <View style={styles.header}>
            <AppText variant="title" role="heading" allowFontScaling={false} style={styles.wordmark}>
                whim
                <AppText variant="title" color={palette.accentText} allowFontScaling={false}>
                    bout
                </AppText>
            </AppText>
            <IconButton icon={History} label="History" onPress={onHistory} testID="open-history" />
            <IconButton icon={Settings} label="Settings" onPress={onSettings} testID="open-settings" />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.tight,
        marginHorizontal: space.side,
        marginTop: space.gap,
    },
    wordmark: { flex: 1 },
});
