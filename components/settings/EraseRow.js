import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { palette } from '../../styles/palette.js';
import { aboutFailure } from '../../utils/supportMail.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Notice from '../Notice.js';
import Row from '../Row.js';
import SupportLink from '../support/SupportLink.js';

export default function EraseRow({ onErase, onSupport }) {
    const [step, setStep] = useState('idle');

    function handleConfirm() {
        setStep('idle');
        onErase().catch(() => setStep('failed'));
    }

    return (
        <>
            {step === 'failed' && (
                <Notice title="Your data wasn't deleted" text="This phone's storage refused. Try again.">
                    <SupportLink onPress={() => onSupport(aboutFailure('Deleting local data'))} />
                </Notice>
            )}
            <Row
                icon={Trash}
                title="Delete all local data"
                hue={palette.coral}
                end={null}
                onPress={() => setStep('asking')}
                testID="erase"
            />
            {step === 'asking' && (
                <ConfirmDialog
                    title="Delete everything?"
                    text="Your games, streak, best score and settings go for good. A subscription is not cancelled."
                    confirmLabel="Delete"
                    onConfirm={handleConfirm}
                    onCancel={() => setStep('idle')}
                />
            )}
        </>
    );
}
