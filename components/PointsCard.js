import { StyleSheet, View } from 'react-native';
import { space } from '../styles/spacing.js';
import useRoom from '../styles/useRoom.js';
import AppText from './AppText.js';
import Disc from './Disc.js';
import HeroCard from './HeroCard.js';

/** A few points to take in at a glance. Each is `{ icon, hue, text }`. */
export default function PointsCard({ title, points }) {
    const { isCompact } = useRoom();

    return (
        <HeroCard faceStyle={!isCompact && styles.roomy}>
            <AppText variant={isCompact ? 'heading' : 'title'}>{title}</AppText>
            {points.map(({ text, ...disc }) => (
                <View key={text} style={styles.point}>
                    <Disc size={isCompact ? 34 : 52} {...disc} />
                    <AppText variant={isCompact ? 'strong' : 'heading'} style={styles.words}>
                        {text}
                    </AppText>
                </View>
            ))}
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    roomy: { gap: space.hero, padding: space.hero },
    point: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
    words: { flex: 1 },
});
