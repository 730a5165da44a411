import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import CodeBoxes from '../components/group/CodeBoxes.js';
import NicknameField from '../components/group/NicknameField.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import SupportLink from '../components/support/SupportLink.js';
import useNickname from '../hooks/useNickname.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { cleanCode, codeProblem } from '../rules/group.js';
import { aboutFailure } from '../utils/supportMail.js';

export default function JoinScreen({ navigation, route }) {
    const { group } = useStores();
    const [code, setCode] = useState(() => cleanCode(route.params?.code ?? group.getState().typedCode));
    const [codeError, setCodeError] = useState(null);
    const [refusal, setRefusal] = useState(null);
    const [isWaiting, setWaiting] = useState(false);
    const nicknameInput = useRef(null);
    const { field, accept } = useNickname();
    const currentCode = useStore(group, (state) => state.seat?.code);
    const openOverHome = useOpenOverHome();
    const contactSupport = useSupport();

    function handleCode(text) {
        setCode(cleanCode(text));
        setCodeError(null);
        setRefusal(null);
    }

    async function join(nickname) {
        setRefusal(null);
        setWaiting(true);
        try {
            const admission = await group.join(code, nickname);
            if (!navigation.isFocused()) return group.giveUp(admission);
            group.enter(admission);
            openOverHome('Group');
        } catch (error) {
            if (error.status) return setRefusal(error);
            if (!navigation.isFocused()) return;
            group.reportUnreachable(code);
            navigation.popToTop();
        } finally {
            setWaiting(false);
        }
    }

    function handleJoin() {
        const problem = codeProblem(code);
        const nickname = accept();
        setCodeError(problem);
        if (problem || !nickname || isWaiting) return;

        if (code !== currentCode) return join(nickname);
        group.rejoin();
        openOverHome('Group');
    }

    return (
        <Screen
            header={<Header title="Join a group" subtitle="It never uses up a free game" onBack={navigation.goBack} />}
            footer={<Button label="Join" busy={isWaiting} onPress={handleJoin} testID="join-group" />}
        >
            <SectionLabel>The host's code</SectionLabel>
            <CodeBoxes
                value={code}
                error={codeError ?? refusal?.message}
                autoFocus={code === ''}
                enterKeyHint="next"
                onChangeText={handleCode}
                onSubmitEditing={() => nicknameInput.current.focus()}
                testID="code-input"
            />
            <NicknameField {...field} ref={nicknameInput} onSubmitEditing={handleJoin} />
            {currentCode && code !== currentCode && (
                <AppText variant="small">{`Joining another group takes you out of ${currentCode}.`}</AppText>
            )}
            {refusal && <SupportLink onPress={() => contactSupport(aboutFailure('Joining a group', refusal))} />}
        </Screen>
    );
}
