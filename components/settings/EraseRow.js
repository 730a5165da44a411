import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { palette } from '../../styles/palette.js';
import { aboutFailure } from '../../utils/supportMail.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import SupportLink from '../support/SupportLink.js';

export default function EraseRow({ onErase, onSupport }) {
    const [isAsking, setAsking] = useState(false);
    const [error, setError] = useState(null);

    function handleConfirm() {
        setAsking(false);
        setError(null);
        onErase().catch(setError);
    }

    return (
        <>
            {error && (
                <Notice title="Your data wasn't deleted" text="This phone's storage refused. Try again.">
                    <SupportLink onPress={() => onSupport(aboutFailure('Deleting local data', error))} />
                </Notice>
            )}
            <Row
                icon={Trash}
                title="Delete all local data"
                hue={palette.coral}
                end={null}
                onPress={() => setAsking(true)}
                testID="erase"
            />
            {isAsking && (
                <ConfirmDialog
                    title="Delete everything?"
                    text="Your games, streak, best score, hidden places and settings go for good. A subscription is not cancelled."
                    confirmLabel="Delete"
                    onConfirm={handleConfirm}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
}
