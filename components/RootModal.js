import { Portal } from '@rn-primitives/portal';
import { useId } from 'react';
import { Modal } from 'react-native';

/** A Modal shown from the app's root. iOS can freeze when the screen that presents one is removed as it closes. */
export default function RootModal({ label, onClose, children }) {
    const name = useId();

    return (
        <Portal name={name}>
            <Modal
                key={name}
                transparent
                statusBarTranslucent
                navigationBarTranslucent
                aria-label={label}
                onRequestClose={onClose}
            >
                {children}
            </Modal>
        </Portal>
    );
}
