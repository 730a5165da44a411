import { palette } from '../../styles/palette.js';
import Row from '../Row.js';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

export default function PlanRow({ plan: { price, period, renews }, ...row }) {
    return (
        <Row
            title={`${PLAN_NAMES[period]} · ${price} a ${period}`}
            subtitle={renews ? `Renews every ${period} until you cancel` : 'Does not renew'}
            hue={palette.accent}
            testID={`buy-${period}`}
            {...row}
        />
    );
}
