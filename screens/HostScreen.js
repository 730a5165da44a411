import { useState } from 'react';
import Button from '../components/Button.js';
import CategoryGrid from '../components/CategoryGrid.js';
import NicknameField from '../components/group/NicknameField.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import useNickname from '../hooks/useNickname.js';
import useNow from '../hooks/useNow.js';
import useStartGame from '../hooks/useStartGame.js';
import { CATEGORY_IDS } from '../rules/categories.js';

export default function HostScreen({ navigation }) {
    const [category, setCategory] = useState(CATEGORY_IDS[0]);
    const { field, accept } = useNickname({ isHost: true });
    const now = useNow();
    const startGame = useStartGame();

    function handleCreate() {
        const nickname = accept();
        if (nickname) startGame({ hosting: true, category, nickname });
    }

    return (
        <Screen
            header={<Header title="Host a group" subtitle="Same cards, everyone votes" onBack={navigation.goBack} />}
            footer={<Button label="Create group" onPress={handleCreate} testID="create-group" />}
        >
            <NicknameField {...field} enterKeyHint="done" />
            <SectionLabel>The mood</SectionLabel>
            <CategoryGrid now={now} chosen={category} onPress={setCategory} />
        </Screen>
    );
}
