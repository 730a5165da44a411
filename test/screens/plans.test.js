import { screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import createLocalBilling from '../../dev/createLocalBilling.js';
import { launch, press, setAppState, wait } from './phone.js';

jest.spyOn(console, 'warn').mockImplementation(() => {});

async function openPaywall(state) {
    const store = createStore(() => ({ tier: 'free', store: 'works', ...state }));
    await launch({ billing: createLocalBilling(store) });
    await press('host');
    return store;
}

async function comeBack() {
    await setAppState('background');
    await setAppState('active');
    await wait();
}

test('a pending purchase becomes Pro when the store confirms it, and a refund ends that', async () => {
    const store = await openPaywall({ store: 'defers' });
    await press('buy-year');
    expect(screen.getByText('Waiting for approval')).toBeTruthy();

    store.setState({ tier: 'pro' });
    await comeBack();
    expect(screen.getByTestId('play-when-ready')).toBeTruthy();
    await press('back');
    expect(screen.getByTestId('games-left')).toHaveTextContent('Unlimited');

    store.setState({ tier: 'free' });
    await comeBack();
    expect(screen.getByTestId('games-left')).toHaveTextContent('3 of 3 left');
});

test('a cancelled purchase changes nothing', async () => {
    await openPaywall({ store: 'cancels' });
    await press('buy-month');
    expect(screen.getByText('Purchase cancelled')).toBeTruthy();
    await press('back');
    expect(screen.getByTestId('games-left')).toHaveTextContent('3 of 3 left');
});

test.each(['unreachable', 'silent'])('Restore fails when the store is %s, and Retry restores', async (behaviour) => {
    const store = await openPaywall();
    store.setState({ tier: 'pro', store: behaviour });
    await press('restore');
    await wait(15000);
    expect(screen.getByText('Restore failed')).toBeTruthy();

    store.setState({ store: 'works' });
    await press(/Retry/);
    expect(screen.getByTestId('play-when-ready')).toBeTruthy();
});
