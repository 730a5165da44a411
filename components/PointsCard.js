import { StyleSheet, View } from 'react-native';
import { space } from '../styles/spacing.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import HeroCard from './HeroCard.js';

/** A few points to take in at a glance. Each is `{ icon, hue, text }`. */
export default function PointsCard({ title, points }) {
    return (
        <HeroCard faceStyle={styles.face}>
            <AppText variant="title">{title}</AppText>
            {points.map(({ text, ...disc }) => (
                <View key={text} style={styles.point}>
                    <Disc size={42} {...disc} />
                    <AppText variant="strong" style={styles.words}>
                        {text}
                    </AppText>
                </View>
            ))}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    face: { gap: space.inset },
    point: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
    words: { flex: 1 },
});
