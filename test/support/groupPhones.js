import FakeTimers from '@sinonjs/fake-timers';
import createFakeGroups from './fakeGroups.js';
import { hostingBody } from './groupDeck.js';
import { billingWith, launchStores } from './standIns.js';

/** The stores of a host and a guest in one lobby, on a fake clock that lasts as long as the test `t`. */
export default async function gatherPhones(t, deal = hostingBody()) {
    const toFake = ['setTimeout', 'clearTimeout', 'performance', 'Date'];
    const clock = FakeTimers.install({ toFake, now: new Date(2027, 2, 10, 23, 58) });
    t.after(() => clock.uninstall());
    t.mock.method(console, 'warn', () => {});
    const server = createFakeGroups();

    async function launch(services) {
        const stores = await launchStores(services);
        const { group } = stores;
        await clock.tickAsync(0);
        return {
            ...stores,
            line: services.groups.line,
            state: group.getState,
            nicknames: () => group.getState().lobby.players.map(({ nickname }) => nickname),
            async join(code, nickname) {
                group.enter(await group.join(code, nickname));
                await clock.tickAsync(0);
                return this;
            },
            async vote(side, afterMs = 500) {
                await clock.tickAsync(afterMs);
                group.vote({ side, touchedAt: performance.now() });
                await clock.tickAsync(0);
            },
            async relaunchAfter(ms) {
                group.suspend();
                await clock.tickAsync(ms);
                return launch(stores.services);
            },
        };
    }
    const newPhone = (services) => launch({ groups: server.anotherPhone(), ...services });

    const host = await newPhone({ billing: billingWith('pro') });
    host.group.enter(await host.group.create(deal));
    const { code } = host.state().seat;
    const guest = await (await newPhone()).join(code, 'Sam');
    return { clock, code, host, guest, newPhone };
}
