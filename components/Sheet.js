import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_MS, glide } from '../styles/motion.js';
import { palette, surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import LiveRegion from './LiveRegion.js';
import RootModal from './RootModal.js';
import Touchable from './Touchable.js';

const RISE = 32;

/** A dialog that rises from the bottom edge, within reach of a thumb. */
export default function Sheet({ title, onClose, children }) {
    const { top, bottom } = useSafeAreaInsets();
    const [translateY] = useState(() => new Animated.Value(RISE));

    useEffect(() => {
        glide(translateY, 0, FADE_MS).start();
    }, [translateY]);

    return (
        <RootModal label={title} onClose={onClose}>
            <View style={[styles.scrim, { paddingTop: top }]}>
                <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
                <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
                    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
                        <View style={styles.heading}>
                            <LiveRegion text={title} style={styles.title}>
                                <AppText variant="title" role="heading" style={styles.titleText}>
                                    {title}
                                </AppText>
                            </LiveRegion>
                            <IconButton icon={X} label="Close" bare onPress={onClose} testID="close-sheet" />
                        </View>
                        {children}
                    </ScrollView>
                </Animated.View>
            </View>
        </RootModal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, overflow: 'hidden', backgroundColor: palette.scrim },
    outside: { flexGrow: 1 },
    sheet: {
        ...surfaces.card,
        flexShrink: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: radius.hero,
        borderTopRightRadius: radius.hero,
        backgroundColor: palette.dialog,
    },
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.gap, marginBottom: -space.hair },
    title: { flex: 1 },
    titleText: { fontSize: 20, lineHeight: 26 },
    body: { gap: space.tight, padding: space.side, paddingTop: space.gap },
});
