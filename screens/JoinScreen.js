import { useRef, useState } from 'react';
import Button from '../components/Button.js';
import CodeBoxes from '../components/group/CodeBoxes.js';
import NicknameField from '../components/group/NicknameField.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import SupportLink from '../components/support/SupportLink.js';
import useAdmission from '../hooks/useAdmission.js';
import useNickname from '../hooks/useNickname.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { cleanCode, codeProblem } from '../rules/group.js';
import { aboutFailure } from '../utils/supportMail.js';

export default function JoinScreen({ navigation, route }) {
    const { group } = useStores();
    const [code, setCode] = useState(() => cleanCode(route.params?.code ?? group.getState().lastCode));
    const [codeError, setCodeError] = useState(null);
    const nicknameInput = useRef(null);
    const { field, accept } = useNickname();
    const { seek, isWaiting, refusal, clearRefusal } = useAdmission();
    const contactSupport = useSupport();

    function handleCode(text) {
        setCode(cleanCode(text));
        setCodeError(null);
        clearRefusal();
    }

    function handleJoin() {
        const problem = codeProblem(code);
        const nickname = accept();
        setCodeError(problem);
        if (problem || !nickname || isWaiting) return;

        // Going back returns a seated player to their group, so tapping an invite twice takes no second seat.
        if (code === group.getState().seat?.code) navigation.goBack();
        else seek(group.join(code, nickname), code);
    }

    return (
        <Screen
            header={<Header title="Join a group" subtitle="It never uses up a free game" onBack={navigation.goBack} />}
            footer={<Button label="Join" busy={isWaiting} onPress={handleJoin} testID="join-group" />}
        >
            <SectionLabel>The host's code</SectionLabel>
            <CodeBoxes
                value={code}
                error={codeError ?? refusal}
                autoFocus={code === ''}
                enterKeyHint="next"
                onChangeText={handleCode}
                onSubmitEditing={() => nicknameInput.current.focus()}
                testID="code-input"
            />
            <NicknameField {...field} ref={nicknameInput} onSubmitEditing={handleJoin} />
            {refusal && <SupportLink onPress={() => contactSupport(aboutFailure('Joining a group', refusal))} />}
        </Screen>
    );
}
