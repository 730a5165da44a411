import { palette } from '../styles/palette.js';
import AppText from './AppText.js';
import LiveRegion from './LiveRegion.js';

export default function FieldError({ text }) {
    if (!text) return null;
    return (
        <LiveRegion role="alert" text={text}>
            <AppText variant="chip" color={palette.coral}>
                {text}
            </AppText>
        </LiveRegion>
    );
}
