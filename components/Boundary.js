import { Component } from 'react';
import { logFailure } from '../utils/logger.js';

/** Shows `fallback(error, reset)` in place of children that threw. */
export default class Boundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    componentDidCatch(error) {
        logFailure('Drawing a screen', error);
        this.props.onError?.();
    }

    render() {
        const { error } = this.state;
        return error ? this.props.fallback?.(error, () => this.setState({ error: null })) : this.props.children;
    }
}
