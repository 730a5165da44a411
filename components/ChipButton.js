import Chip from './Chip.js';
import Touchable from './Touchable.js';

export default function ChipButton({ label, icon, hue, ...rest }) {
    return (
        <Touchable {...rest}>
            <Chip label={label} icon={icon} hue={hue} />
        </Touchable>
    );
}
