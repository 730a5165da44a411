import { StyleSheet } from 'react-native';
import { palette, surfaces } from '../styles/palette.js';
import { radius } from '../styles/spacing.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon: Icon, label, bare = false, ...rest }) {
    return (
        <Touchable aria-label={label} style={[styles.circle, !bare && surfaces.wash]} {...rest}>
            <Icon size={20} color={bare ? palette.textSoft : palette.text} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', borderRadius: radius.round },
});
