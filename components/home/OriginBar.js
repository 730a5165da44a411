import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette.js';
import { space, TOUCH_SIZE } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import useRoom from '../../styles/useRoom.js';
import { townName } from '../../utils/format.js';
import AppText from '../AppText.js';
import ChipButton from '../ChipButton.js';
import IconButton from '../IconButton.js';

function chipFor(town, isApproximate) {
    if (town) return { label: townName(town), icon: MapPin, hue: palette.accentText };
    if (isApproximate) return { label: 'Approximate', icon: Radar, hue: palette.amber };
    return { label: 'Near you', icon: MapPin };
}

export default function OriginBar({ town, isApproximate, isLocating, onChange, onUseDevice }) {
    const { isCompact } = useRoom();
    const chip = chipFor(town, isApproximate);

    return (
        <View style={styles.bar}>
            <AppText
                variant={isCompact ? 'strong' : 'heading'}
                role="heading"
                aria-level={2}
                maxFontSizeMultiplier={FIXED_BOX_SCALE}
                style={styles.question}
            >
                What's the mood?
            </AppText>
            <ChipButton
                {...chip}
                aria-label={`${chip.label}. Change location`}
                onPress={onChange}
                testID="origin"
                style={styles.origin}
            />
            {town && (
                <View style={styles.useDevice}>
                    {isLocating ? (
                        <ActivityIndicator aria-label="Finding you" color={palette.accentText} />
                    ) : (
                        <IconButton
                            icon={LocateFixed}
                            label="Use my location"
                            bare
                            onPress={onUseDevice}
                            testID="use-device"
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The touch targets are taller than what they show, so they reach into the gaps around the bar.
    bar: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.tight },
    question: { flex: 1 },
    origin: { maxWidth: '53%' },
    useDevice: { width: TOUCH_SIZE, marginLeft: -space.hair, marginRight: -space.gap },
});
