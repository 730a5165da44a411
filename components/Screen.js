import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '../styles/palette.js';
import { space } from '../styles/spacing.js';

/** A header and a footer that stay put, around a body that scrolls unless it is `fixed`. */
export default function Screen({ backdrop, header, footer, fixed = false, hasFooterRule = false, testID, children }) {
    return (
        <SafeAreaView style={styles.screen} testID={testID}>
            {backdrop}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {header}
                {fixed ? (
                    <View style={[styles.body, styles.fill]}>{children}</View>
                ) : (
                    <ScrollView
                        contentContainerStyle={[styles.body, footer && styles.aboveFooter]}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                )}
                {footer && <View style={[styles.footer, hasFooterRule && styles.ruled]}>{footer}</View>}
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.ground },
    fill: { flex: 1 },
    body: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.side, paddingBottom: space.gap },
    ruled: { paddingTop: space.gap, borderTopWidth: 1, borderColor: palette.border },
    aboveFooter: { paddingBottom: space.hair },
    footer: { gap: space.gap, paddingTop: space.tight, paddingHorizontal: space.side, paddingBottom: space.inset },
});
