import { DOUBLE_TAP_MS, DOUBLE_TAP_POINTS } from '../../utils/acceptTap.js';
import { PHONE } from './chromium.js';
import { FIXTURE_POINT } from './placesDir.js';

const DELIBERATE_MS = DOUBLE_TAP_MS + 20;
const HOUR_MS = 60 * 60 * 1000;

/** Someone playing the app in a browser. After `open({ frozenAt })`, time passes only through `wait`. */
export default class Player {
    static async arrive(browser, urls, { at = FIXTURE_POINT, ...device } = {}) {
        const context = await browser.newContext({
            ...PHONE,
            geolocation: { latitude: at.lat, longitude: at.lng },
            permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
            ...device,
        });
        await context.addInitScript(() => {
            globalThis.vibrations = [];
            globalThis.navigator.vibrate = (pattern) => globalThis.vibrations.push(String(pattern));
            const noteTap = ({ x, y }) => (globalThis.lastTap = { x, y, at: performance.now() });
            globalThis.addEventListener('pointerup', noteTap, true);
        });
        return new Player(await context.newPage(), urls);
    }

    constructor(page, urls) {
        this.page = page;
        this.context = page.context();
        this.urls = urls;
    }

    id = (testId) => this.page.getByTestId(testId);
    text = (text) => this.page.getByText(text).filter({ visible: true });
    button = (name) => this.page.getByRole('button', { name, exact: true });
    press = (testId) => this.tap(this.id(testId).filter({ visible: true }).first());
    teasers = () => this.id('teaser').allTextContents();
    vibrations = () => this.page.evaluate(() => globalThis.vibrations);
    clipboard = () => this.page.evaluate(() => globalThis.navigator.clipboard.readText());
    wait = (ms) => (this.isFrozen ? this.page.clock.runFor(ms) : this.page.waitForTimeout(ms));

    async open({ frozenAt, ...query } = {}) {
        if (frozenAt) await this.page.clock.install({ time: new Date(frozenAt) - HOUR_MS });
        await this.page.goto(`${this.urls.app}/?${new URLSearchParams({ api: this.urls.api, ...query })}`);
        await this.id('category-feed_me').waitFor({ state: 'attached' });
        if (frozenAt) await this.page.clock.pauseAt(frozenAt);
        this.isFrozen ||= Boolean(frozenAt);
        return this;
    }

    /** Taps on purpose: on the spot of the last tap, it first lets the time for a double tap pass. */
    async tap(locator) {
        await locator.hover();
        const { points, ms } = await locator.evaluate((node) => {
            const { x, y, width, height } = node.getBoundingClientRect();
            const last = globalThis.lastTap ?? {};
            return {
                points: Math.hypot(x + width / 2 - last.x, y + height / 2 - last.y),
                ms: performance.now() - last.at,
            };
        });
        if (points <= DOUBLE_TAP_POINTS + 1 && ms < DELIBERATE_MS) await this.wait(DELIBERATE_MS);
        await locator.click();
    }

    /** Taps through whichever of Location, "Play anyway", the ad and the first-game lesson show before `goal`. */
    async carryOnTo(goal = this.id('card-a')) {
        const steps = ['use-location', 'play-anyway', 'ad-continue', 'intro-start'].map(this.id);
        while (steps.length > 0) {
            await steps
                .reduce((any, step) => any.or(step), goal)
                .first()
                .waitFor();
            if (await goal.isVisible()) return;
            const step = steps.shift();
            // The lesson may move on by itself first.
            if (await step.isVisible()) await Promise.any([this.tap(step), goal.waitFor()]);
        }
        await goal.waitFor();
    }

    async start(category = 'feed_me', goal = undefined) {
        await this.press(`category-${category}`);
        await this.carryOnTo(goal);
    }

    async centreOf(testId) {
        const { x, y, width, height } = await this.id(testId).boundingBox();
        return { x: x + width / 2, y: y + height / 2 };
    }

    async pick(side = 'a', afterMs = DELIBERATE_MS) {
        await this.wait(afterMs);
        const { x, y } = await this.centreOf(`card-${side}`);
        await this.page.mouse.click(x, y);
    }

    async pickAll(side = 'a', afterMs = DELIBERATE_MS, count = 7) {
        for (let pick = 0; pick < count; pick += 1) await this.pick(side, afterMs);
        await this.id('scratch-layer').waitFor();
    }

    /** Drags a card by `[right, down]` pixels and keeps hold of it. */
    async drag(side, [right, down]) {
        const { x, y } = await this.centreOf(`card-${side}`);
        await this.page.mouse.move(x, y);
        await this.page.mouse.down();
        await this.page.mouse.move(x + right, y + down, { steps: 6 });
    }

    /** Touches with several fingers. Each call takes the `{ id, x, y }` of every finger that it is about. */
    async fingers() {
        const session = await this.context.newCDPSession(this.page);
        const send =
            (type) =>
            (...touchPoints) =>
                session.send('Input.dispatchTouchEvent', { type, touchPoints });
        return { down: send('touchStart'), move: send('touchMove'), lift: send('touchEnd') };
    }

    /** One stroke across the foil at each height, given as a share of it. */
    async scratch(heights = [0.1, 0.28, 0.46, 0.64]) {
        const { x, y, width, height } = await this.id('scratch-layer').boundingBox();
        for (const share of heights) {
            await this.page.mouse.move(x + 8, y + height * share);
            await this.page.mouse.down();
            await this.page.mouse.move(x + width - 8, y + height * share, { steps: 4 });
            await this.page.mouse.up();
        }
    }

    async reveal() {
        await this.scratch();
        await this.id('winner-name').waitFor();
        await this.press('reveal-next');
        await this.id('gut-score').waitFor();
        await this.wait(800);
    }

    async playGame(category = 'feed_me') {
        await this.start(category);
        await this.pickAll();
        await this.reveal();
    }

    /** The first link that `action` hands to another app. */
    async linkOpenedBy(action) {
        const isOutside = (url) => !String(url).includes('//127.0.0.1');
        // 204 leaves the page where it is.
        await this.page.route(isOutside, (route) => route.fulfill({ status: 204 }));
        const [request] = await Promise.all([this.page.waitForRequest((sent) => isOutside(sent.url())), action()]);
        return new URL(request.url());
    }

    async records(startingWith) {
        const rows = await this.page.evaluate(() => Object.entries(globalThis.localStorage).sort());
        return rows
            .filter(([key]) => key.startsWith(`whimbout:${startingWith}`))
            .map(([, text]) => JSON.parse(text).data);
    }

    /** Makes every write to the device's storage fail, or work again. */
    fillStorage(isFull) {
        return this.page.evaluate((fails) => {
            const { prototype } = globalThis.Storage;
            prototype.realSetItem ??= prototype.setItem;
            const refuse = () => {
                throw new DOMException('The storage is full.', 'QuotaExceededError');
            };
            prototype.setItem = fails ? refuse : prototype.realSetItem;
        }, isFull);
    }

    /** Puts rows in the device's storage and relaunches. */
    async install(rows) {
        await this.page.evaluate((all) => void Object.assign(globalThis.localStorage, all), rows);
        await this.page.reload();
        await this.id('category-feed_me').waitFor();
    }
}
