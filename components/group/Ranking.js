import { StyleSheet } from 'react-native';
import { palette } from '../../styles/palette.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import SectionLabel from '../SectionLabel.js';

/** `scores` come best first. Equal scores share a rank. */
export default function Ranking({ scores }) {
    return (
        <>
            <SectionLabel>Fastest guts</SectionLabel>
            {scores.map(({ nickname, gutScore, you }) => {
                const rank = scores.findIndex((score) => score.gutScore === gutScore) + 1;
                const color = rank === 1 ? palette.lemon : palette.accentText;
                return (
                    <Row
                        key={nickname}
                        start={
                            <AppText variant="heading" color={color} centred style={styles.rank}>
                                {rank}
                            </AppText>
                        }
                        title={you ? `${nickname} (you)` : nickname}
                        end={
                            <AppText variant="heading" color={color}>
                                {gutScore}
                            </AppText>
                        }
                        hue={you ? palette.accent : undefined}
                        testID="ranked-player"
                    />
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({
    rank: { minWidth: 20 },
});
