import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { clientFor } from './backendClient.js';
import { issueCertificate } from './certificates.js';

const LOOPBACK = '127.0.0.1';
const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
const START_ATTEMPTS = 100;

export const SHIPPED_CONFIG = await readFile(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8');

/** The shipped configuration, with nothing changed but its ports and where it keeps its files. */
function localConfig(folder, port, instances) {
    return SHIPPED_CONFIG.replace('listen 443', `listen ${LOOPBACK}:${port}`)
        .replace('listen [::]:443 ssl;', '')
        .replace(/127\.0\.0\.1:400([12])\b/g, (_, number) => new URL(instances[number - 1].url).host)
        .replace(/\/var\/log\/nginx|\/run/g, folder)
        .replace('http {', `http { ${TEMP_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ')}`);
}

/** nginx on loopback in front of two running backends, until the test `t` ends. */
export async function startNginx(t, instances) {
    const folder = await mkdtemp(join(tmpdir(), 'whimbout-nginx-'));
    const inFolder = (name) => join(folder, name);
    const port = await getPort({ host: LOOPBACK });
    const extensions = [{ extname: 'subjectAltName', array: [{ ip: LOOPBACK }] }];
    const { pem, keyPem } = issueCertificate(LOOPBACK, { extensions });
    await mkdir(inFolder('tls'));
    await writeFile(inFolder('tls/fullchain.pem'), pem);
    await writeFile(inFolder('tls/privkey.pem'), keyPem);
    await writeFile(inFolder('nginx.conf'), localConfig(folder, port, instances));

    const options = ['-p', folder, '-c', inFolder('nginx.conf'), '-g', 'daemon off;'];
    const nginx = spawn('nginx', options, { stdio: ['ignore', 'ignore', 'inherit'] });
    await once(nginx, 'spawn');
    const exited = once(nginx, 'exit');
    const stop = () => nginx.kill() && exited;
    t.after(async () => {
        await stop();
        await rm(folder, { recursive: true });
    });

    const clientAt = (localAddress) => clientFor(`https://${LOOPBACK}:${port}`, { ca: pem, localAddress });
    const api = clientAt(LOOPBACK);
    for (let attempt = 1; !(await api.get('/health').catch(() => null)); attempt += 1) {
        if (attempt === START_ATTEMPTS) throw new Error('nginx did not start.');
        await sleep(100);
    }

    async function stopAndReadLogs() {
        // A graceful stop, which flushes the access log.
        nginx.kill('SIGQUIT');
        await exited;
        return Promise.all(['access.log', 'error.log'].map((name) => readFile(inFolder(name), 'utf8')));
    }
    return { api, clientAt, stopAndReadLogs };
}
