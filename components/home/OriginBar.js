import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import { space } from '../../styles/spacing.js';
import { townName } from '../../utils/format.js';
import AppText from '../AppText.js';
import ChipButton from '../ChipButton.js';
import IconButton from '../IconButton.js';

export default function OriginBar({ town, onChange, onUseDevice }) {
    const label = town ? townName(town) : 'Near you';

    return (
        <View style={styles.bar}>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.question}>
                What's the mood?
            </AppText>
            <ChipButton
                label={label}
                icon={MapPin}
                hue={town ? palette.accentText : undefined}
                aria-label={`${label}. Change location`}
                onPress={onChange}
                testID="origin"
                style={styles.origin}
            />
            {town && (
                <View style={styles.reset}>
                    <IconButton icon={LocateFixed} label="Use my location" bare onPress={onUseDevice} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', marginTop: space.hair, marginBottom: -space.tight },
    question: { flex: 1 },
    origin: { maxWidth: '46%' },
    reset: { marginLeft: -space.hair, marginRight: -space.gap },
});
