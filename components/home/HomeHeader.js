import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { glow, gradients, palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import AppText from '../AppText.js';
import Gradient from '../Gradient.js';
import IconButton from '../IconButton.js';

export default function HomeHeader({ onHistory, onSettings }) {
    return (
        <>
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
            <View style={styles.rule}>
                <Gradient colors={gradients.rim} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.tight,
        marginHorizontal: space.side,
        marginVertical: space.gap,
    },
    wordmark: { flex: 1 },
    rule: { ...glow(palette.accent), height: 2 },
});
