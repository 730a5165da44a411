import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import ConfirmDialog from '../components/ConfirmDialog.js';
import Failure from '../components/Failure.js';
import Header from '../components/Header.js';
import HistoryRow from '../components/HistoryRow.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import TextButton from '../components/TextButton.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import useWaitingWinner from '../hooks/useWaitingWinner.js';
import { counted } from '../utils/format.js';

export default function HistoryScreen({ navigation }) {
    const { history } = useStores();
    const { status, rows, unread, error } = useStore(history);
    const contactSupport = useSupport();
    const { unrevealedGame, openReveal } = useWaitingWinner();
    const [deletion, setDeletion] = useState(null);
    const count = rows.length + unread.length;

    useEffect(() => {
        history.open();
        return history.close;
    }, [history]);

    function handleConfirm() {
        deletion.run();
        setDeletion(null);
    }

    function renderRow({ item }) {
        const { name, game } = item;
        const isUnrevealed = name === unrevealedGame?.name;
        return (
            <HistoryRow
                game={game}
                isUnrevealed={isUnrevealed}
                onOpen={isUnrevealed ? openReveal : () => navigation.navigate('Winner', { game, isFromHistory: true })}
                onDelete={() => setDeletion({ title: 'Delete this game?', run: () => history.remove(item) })}
            />
        );
    }

    const clearAll = (
        <TextButton
            label="Clear all"
            onPress={() => setDeletion({ title: 'Delete every game?', run: history.clear })}
            testID="clear-history"
        />
    );
    const header = (
        <Header
            title="History"
            subtitle={count > 0 && counted(count, 'game')}
            onBack={navigation.goBack}
            end={count > 0 && clearAll}
        />
    );

    return (
        <Screen header={header} fixed={count > 0}>
            {count > 0 && (
                <FlashList
                    data={rows}
                    keyExtractor={(row) => row.name}
                    renderItem={renderRow}
                    onEndReached={history.readMore}
                    onEndReachedThreshold={2}
                />
            )}
            {status === 'ready' && count === 0 && (
                <>
                    <StateView icon={History} title="No games yet" text="Every winner you scratch off is kept here." />
                    <Button label="Pick a mood" onPress={navigation.goBack} />
                </>
            )}
            {status === 'failed' && (
                <Failure
                    icon={TriangleAlert}
                    topic="History"
                    title="History didn't open"
                    error={error}
                    text="This phone's storage could not be read. Nothing was deleted."
                    onRetry={history.open}
                    onSupport={contactSupport}
                />
            )}
            {deletion && (
                <ConfirmDialog
                    title={deletion.title}
                    text="This can't be undone. Your streak and best score stay."
                    confirmLabel="Delete"
                    onConfirm={handleConfirm}
                    onCancel={() => setDeletion(null)}
                />
            )}
        </Screen>
    );
}
