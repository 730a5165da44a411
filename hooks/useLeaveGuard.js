import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `isGuarded`, any way off the screen yields the props of a `ConfirmDialog` in place of leaving. */
export default function useLeaveGuard(isGuarded, onLeave) {
    const navigation = useNavigation();
    const [heldAction, setHeldAction] = useState(null);

    usePreventRemove(isGuarded, ({ data }) => setHeldAction(data.action));

    if (!isGuarded || !heldAction) return null;
    return {
        confirmLabel: 'Leave',
        onConfirm: onLeave ?? (() => navigation.dispatch(heldAction)),
        onCancel: () => setHeldAction(null),
    };
}
