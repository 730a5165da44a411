const ACTIVATE = [{ name: 'activate' }];

/**
 * Props that let a keyboard or a screen reader press a view whose touches belong to a gesture. A click that no pointer
 * made has no `detail`.
 */
export default function assistivePress(onPress) {
    return {
        role: 'button',
        accessible: true,
        focusable: true,
        accessibilityActions: ACTIVATE,
        onAccessibilityAction: onPress,
        onAccessibilityTap: onPress,
        onClick: ({ nativeEvent }) => nativeEvent.detail || onPress(),
        // A key held down would press again and again.
        onKeyDown: (event) => event.repeat && event.preventDefault(),
    };
}
