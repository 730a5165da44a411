import assert from 'node:assert/strict';
import { generateKeyPairSync, sign } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { SignJWT } from 'jose';
import { createStoreVerifier } from '../../server/receipts/storeVerifier.js';
import { readSettings } from '../../server/settings.js';
import { spawnBackend } from '../support/backend.js';
import { CAN_ISSUE, DAY_MS, issueCertificate } from '../support/certificates.js';
import { hostingBody } from '../support/groupDeck.js';

const UNVERIFIED = { kind: 'forbidden', message: /could not be verified/ };
const CANNOT_ISSUE = { extname: 'basicConstraints' };
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const SIGNER_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

const newRoot = () => issueCertificate('Test Root', { extensions: [CAN_ISSUE] });
const newPlayKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

function chainUnder(root, { intermediate, signer } = {}) {
    const extensions = [CAN_ISSUE, INTERMEDIATE_MARKER];
    const issuer = issueCertificate('Test Intermediate', { issuer: root, extensions, ...intermediate });
    return [issueCertificate('Test Signer', { issuer, extensions: [SIGNER_MARKER], ...signer }), issuer, root];
}

const root = newRoot();
const goodChain = chainUnder(root);
const playKeys = newPlayKeys();
const folder = await mkdtemp(join(tmpdir(), 'whimbout-keys-'));
after(() => rm(folder, { recursive: true }));

const APPLE = { APPLE_ROOT_CERTIFICATE: join(folder, 'root.cer') };
const PLAY = { PLAY_PUBLIC_KEY: playKeys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64') };
await writeFile(APPLE.APPLE_ROOT_CERTIFICATE, root.der);

const verifierWith = (env) => createStoreVerifier(readSettings(env));
const verify = await verifierWith({ ...APPLE, ...PLAY });

function appStoreReceipt(overrides, chain = goodChain, key = chain[0].privateKey) {
    const transaction = {
        transactionId: '2002',
        originalTransactionId: '2001',
        bundleId: 'app.whimbout',
        productId: 'whimbout_pro_monthly',
        type: 'Auto-Renewable Subscription',
        environment: 'Production',
        signedDate: Date.now(),
        expiresDate: Date.now() + DAY_MS,
        ...overrides,
    };
    const x5c = chain.map(({ der }) => der.toString('base64'));
    return new SignJWT(transaction).setProtectedHeader({ alg: 'ES256', x5c }).sign(key);
}

function playReceipt(overrides, key = playKeys.privateKey) {
    const purchase = { packageName: 'app.whimbout', productId: 'whimbout_pro_yearly', purchaseState: 0 };
    const originalJson = JSON.stringify({ ...purchase, purchaseToken: 'token.1', ...overrides });
    return JSON.stringify({ originalJson, signature: sign('sha1', Buffer.from(originalJson), key).toString('base64') });
}

test('an App Store subscriber is the same one across renewals and plans', async () => {
    assert.equal(await verify(await appStoreReceipt()), 'apple:2001');
    const renewal = await appStoreReceipt({ transactionId: '2003', productId: 'whimbout_pro_yearly' });
    assert.equal(await verify(`${renewal}\n`), 'apple:2001');
});

test('a genuine transaction that gives no right to host is refused with its reason', async () => {
    const faults = [
        [{ bundleId: 'app.other' }, /could not be verified/],
        [{ environment: 'Xcode' }, /test purchases/],
        [{ environment: 'Sandbox' }, /test purchases/],
        [{ productId: 'tip_jar' }, /needs Whimbout Pro/],
        [{ expiresDate: Date.now() - 1000 }, /expired/],
        [{ expiresDate: undefined }, /expired/],
        [{ revocationDate: Date.now() - 1000 }, /refunded or revoked/],
        [{ isUpgraded: true }, /plan has changed/],
    ];
    for (const [fault, message] of faults) await assert.rejects(verify(await appStoreReceipt(fault)), { message });
});

test('with the sandbox allowed, both environments can host', async () => {
    const lenient = await verifierWith({ ...APPLE, APPLE_ALLOW_SANDBOX: 'true' });
    for (const environment of ['Sandbox', 'Production']) {
        assert.equal(await lenient(await appStoreReceipt({ environment })), 'apple:2001');
    }
});

test("a chain that is not the App Store's own is refused", async () => {
    const chains = {
        'another root of the same name': chainUnder(newRoot()),
        'a signer without its marker': chainUnder(root, { signer: { extensions: [CANNOT_ISSUE] } }),
        'an intermediate without its marker': chainUnder(root, { intermediate: { extensions: [CAN_ISSUE] } }),
        'an intermediate that may not issue': chainUnder(root, { intermediate: { extensions: [INTERMEDIATE_MARKER] } }),
        'a signer that had expired': chainUnder(root, { signer: { daysLeft: -1 } }),
        'a signer from elsewhere': goodChain.with(0, chainUnder(newRoot())[0]),
        'a signer alone': goodChain.slice(0, 1),
    };
    for (const [fault, chain] of Object.entries(chains)) {
        await assert.rejects(verify(await appStoreReceipt({}, chain)), UNVERIFIED, fault);
    }
});

test('a subscription outlives the certificate that signed it', async () => {
    const lapsed = chainUnder(root, { signer: { daysLeft: -1 } });
    assert.equal(await verify(await appStoreReceipt({ signedDate: Date.now() - 2 * DAY_MS }, lapsed)), 'apple:2001');
});

test('an edited transaction, or one signed with another key, is refused', async () => {
    const [expired, fresh] = [await appStoreReceipt({ expiresDate: 1 }), await appStoreReceipt()];
    await assert.rejects(verify(expired.split('.').with(1, fresh.split('.')[1]).join('.')), UNVERIFIED);
    await assert.rejects(verify(await appStoreReceipt({}, goodChain, root.privateKey)), UNVERIFIED);
});

test('a Play purchase needs our key, our package, a Pro product and a finished payment', async () => {
    assert.equal(await verify(playReceipt()), 'play:token.1');
    await assert.rejects(verify(playReceipt({}, newPlayKeys().privateKey)), UNVERIFIED);
    await assert.rejects(verify(playReceipt().replace('token.1', 'token.2')), UNVERIFIED);
    await assert.rejects(verify(playReceipt({ packageName: 'app.other' })), UNVERIFIED);
    await assert.rejects(verify(playReceipt({ productId: 'tip_jar' })), { message: /needs Whimbout Pro/ });
    await assert.rejects(verify(playReceipt({ purchaseState: 4 })), { message: /pending/ });
});

test('text that is no receipt is refused', async () => {
    for (const text of ['', 'a.b.c', 'e30.e30.e30', '{', '{}', '{"originalJson":{"length":9},"signature":[]}']) {
        await assert.rejects(verify(text), UNVERIFIED, text);
    }
});

test('a store whose key is not set is named in the refusal', async () => {
    await assert.rejects((await verifierWith(PLAY))(await appStoreReceipt()), { message: /no key.*App Store/ });
    await assert.rejects((await verifierWith(APPLE))(playReceipt()), { message: /no key.*Google Play/ });
});

test('the release entry hosts for both stores, and never for the dev receipt', async (t) => {
    const api = await spawnBackend(t, 'server/index.js', { ...APPLE, ...PLAY });
    const receipts = [await appStoreReceipt(), playReceipt(), hostingBody().receipt];
    const answers = await Promise.all(receipts.map((receipt) => api.post('/sessions', hostingBody({ receipt }))));
    assert.deepEqual(
        answers.map(({ status }) => status),
        [200, 200, 403],
    );
});

test('with no keys, the release entry tells the host and the operator why hosting is off', async (t) => {
    const api = await spawnBackend(t, 'server/index.js');
    const { status, body } = await api.post('/sessions', hostingBody());
    assert.equal(status, 403);
    assert.match(body.error, /no store keys/);
    assert.match((await api.stop()).output, /APPLE_ROOT_CERTIFICATE or PLAY_PUBLIC_KEY/);
});
