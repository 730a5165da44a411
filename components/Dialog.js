import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space, TOUCH_SIZE } from '../styles/spacing.js';
import AppText from './AppText.js';
import RootModal from './RootModal.js';

export default function Dialog({ title, text, onClose, children }) {
    return (
        <RootModal label={title} onClose={onClose}>
            <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
                <View style={styles.dialog}>
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    <AppText style={styles.text}>{text}</AppText>
                    {children}
                </View>
            </ScrollView>
        </RootModal>
    );
}

const styles = StyleSheet.create({
    scrim: { backgroundColor: palette.scrim },
    centre: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.inset,
        paddingVertical: TOUCH_SIZE,
    },
    dialog: {
        ...surfaces.card,
        width: '100%',
        maxWidth: 358,
        gap: space.gap,
        padding: space.side,
        borderRadius: radius.hero,
        backgroundColor: palette.dialog,
    },
    text: { marginBottom: space.hair },
});
