import { StyleSheet, View } from 'react-native';
import { gradients, palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import AppText from '../AppText.js';
import Gradient from '../Gradient.js';
import Row from '../Row.js';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

export default function PlanRow({ plan: { price, period, renews }, ...row }) {
    const priceTag = (
        <View style={styles.price}>
            <Gradient colors={gradients.button} borderRadius={radius.row} />
            <AppText variant="button" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                {price}
            </AppText>
            <AppText variant="chip" maxFontSizeMultiplier={FIXED_BOX_SCALE}>{`a ${period}`}</AppText>
        </View>
    );

    return (
        <Row
            title={PLAN_NAMES[period]}
            subtitle={renews ? `Renews every ${period} until you cancel` : 'Does not renew'}
            hue={palette.accentText}
            end={priceTag}
            testID={`buy-${period}`}
            {...row}
        />
    );
}

const styles = StyleSheet.create({
    price: { minWidth: 92, alignItems: 'center', padding: space.tight, marginVertical: space.gap },
});
