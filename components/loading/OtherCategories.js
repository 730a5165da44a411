import { CATEGORY_LOOKS } from '../../styles/looks.js';
import Row from '../Row.js';
import SectionLabel from '../SectionLabel.js';

export default function OtherCategories({ title, ids, onPress }) {
    return (
        <>
            {ids.length > 0 && <SectionLabel>{title}</SectionLabel>}
            {ids.map((id) => {
                const { name, blurb, emoji, hue } = CATEGORY_LOOKS[id];
                return (
                    <Row
                        key={id}
                        emoji={emoji}
                        title={name}
                        subtitle={blurb}
                        hue={hue}
                        onPress={() => onPress(id)}
                        testID={`try-${id}`}
                    />
                );
            })}
        </>
    );
}
