import { CATEGORY_LOOKS } from '../../styles/looks.js';
import { roundDistance } from '../../utils/format.js';
import StateView from '../StateView.js';

const TITLES = { locating: 'Finding you', opening: 'Opening your group', lobby: 'Opening your group' };

export default function Progress({ step, category, radius, unit, isApproximate }) {
    const { emoji, hue } = CATEGORY_LOOKS[category];
    const from = isApproximate ? ' of your approximate position' : '';

    return (
        <StateView
            busy
            emoji={emoji}
            hue={hue}
            title={TITLES[step] ?? 'Dealing your cards'}
            text={
                step === 'searching' && radius ? `Looking within ${roundDistance(radius, unit)}${from}` : 'One moment'
            }
        />
    );
}
