import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ANSWERS } from '../../constants/answers.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import Touchable from '../Touchable.js';

export default function Answers() {
    const [opened, setOpened] = useState(null);

    return (
        <Panel style={styles.panel}>
            {ANSWERS.map(({ heading, text }) => {
                const isOpen = opened === heading;
                const Chevron = isOpen ? ChevronUp : ChevronDown;
                return (
                    <Fragment key={heading}>
                        <Touchable
                            aria-expanded={isOpen}
                            onPress={() => setOpened(isOpen ? null : heading)}
                            style={styles.question}
                        >
                            <AppText variant="chip" style={styles.words}>
                                {heading}
                            </AppText>
                            <Chevron size={18} color={palette.textSoft} />
                        </Touchable>
                        {isOpen && (
                            <AppText variant="small" style={styles.answer}>
                                {text}
                            </AppText>
                        )}
                    </Fragment>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 0, paddingVertical: space.hair, borderRadius: radius.row },
    question: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.gap },
    words: { flex: 1 },
    answer: { marginBottom: space.gap },
});
