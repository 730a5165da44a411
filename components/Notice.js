import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import LiveRegion from './LiveRegion.js';

/** An inline message. Its children are text buttons that offer a way on. */
export default function Notice({ icon: Icon = Info, title, text, onDismiss, children }) {
    return (
        <LiveRegion role="alert" text={`${title}. ${text}`} style={styles.notice}>
            <View style={styles.icon}>
                <Icon size={20} color={palette.amber} />
            </View>
            <View style={styles.words}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="small">{text}</AppText>
                {Children.toArray(children).length > 0 && <View style={styles.actions}>{children}</View>}
            </View>
            {onDismiss && <IconButton icon={X} label="Dismiss" bare onPress={onDismiss} />}
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    notice: { ...tint(palette.amber), flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.row },
    icon: { paddingTop: space.gap, paddingLeft: space.inset },
    words: { flex: 1, gap: 2, padding: space.gap },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.side, marginBottom: -space.gap },
});
