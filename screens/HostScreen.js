import { useState } from 'react';
import Button from '../components/Button.js';
import CategoryGrid from '../components/CategoryGrid.js';
import NicknameField from '../components/group/NicknameField.js';
import Header from '../components/Header.js';
import MustHaveChips from '../components/MustHaveChips.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import useNickname from '../hooks/useNickname.js';
import useNow from '../hooks/useNow.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import { CATEGORY_IDS } from '../rules/categories.js';

export default function HostScreen({ navigation, request, onCreate }) {
    const { settings } = useStores();
    const { mustHaves, manualLocation } = useSettings();
    const [category, setCategory] = useState(request.category ?? CATEGORY_IDS[0]);
    const { field, accept } = useNickname({ isHost: true });
    const now = useNow();

    function handleCreate() {
        const nickname = accept();
        if (nickname) onCreate({ category, nickname });
    }

    return (
        <Screen
            header={<Header title="Host a group" subtitle="Same cards, everyone votes" onBack={navigation.goBack} />}
            footer={<Button label="Create group" onPress={handleCreate} testID="create-group" />}
        >
            <NicknameField {...field} enterKeyHint="done" />
            <SectionLabel>Must-haves for the whole group</SectionLabel>
            <MustHaveChips chosen={mustHaves} onChange={settings.setMustHave} />
            <SectionLabel>The mood</SectionLabel>
            <CategoryGrid now={now} town={manualLocation} chosen={category} onPress={setCategory} />
        </Screen>
    );
}
