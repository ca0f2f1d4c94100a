import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import request from 'supertest';
import { createTestApp } from '../../__tests__/support/app';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { temporaryFolder } from '../../__tests__/support/folders';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = '/_expo/static/js/web/entry-0a1b.js';
const BROWSER = { Accept: 'text/html,*/*;q=0.8' };

const database = sharedTestDatabase();
// Installed packages often live under a folder whose name starts with a dot.
const FILES = { '.local/index.html': PAGE, [`.local${SCRIPT}`]: 'start();', secret: 'no' };
const WEB_DIR = `${temporaryFolder(FILES)}/.local`;
writeFileSync(`${WEB_DIR}${SCRIPT}.gz`, gzipSync('start();'));
const appWith = (environment: NodeJS.ProcessEnv = {}) =>
    request(createTestApp({ database, environment: { WEB_DIR, ...environment } }).app);

it.each(['/', '/builder', '/competition/eng.1', '/proof/abc', '/leaders', '/shared?f=abc'])(
    'opens %s on a reload',
    async (page) => {
        await appWith()
            .get(page)
            .set(BROWSER)
            .expect(200, PAGE)
            .expect('Cache-Control', /max-age=0/);
    }
);

it.each(['/leagues/eng.1', '/account', '/favourites', '/_expo/static/gone.js', '/assets/..%2f..%2fsecret'])(
    'never answers %s with the page',
    async (path) => {
        expect(await appWith().get(path).set(BROWSER)).toMatchObject({ status: 404, body: { error: { code: 'notFound' } } });
    }
);

it('refuses an unknown path to a caller that wants no page', async () => {
    await appWith().get('/builder').expect(404).expect('Content-Type', /json/);
});

it('sends the compressed copy of a hashed file, and lets it be kept', async () => {
    await appWith()
        .get(SCRIPT)
        .buffer()
        .expect(200, 'start();')
        .expect('Content-Encoding', 'gzip')
        .expect('Cache-Control', /immutable/);
});

it('says so when there is no web build', async () => {
    await appWith({ WEB_DIR: temporaryFolder() })
        .get('/')
        .set(BROWSER)
        .expect(404, /no web build/);
});

it('lets the page load only its own files, and works over plain http', async () => {
    const { headers } = await appWith().get('/');
    expect(headers['content-security-policy']).toMatch(/default-src 'self';script-src 'self' 'wasm-unsafe-eval';/);
    expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure-requests|(?<!connect-src 'self' )https:/);
});

it('lets pages on this machine call the API, and others only when they are listed', async () => {
    const allowed = async (origin: string, environment?: NodeJS.ProcessEnv) =>
        (await appWith(environment).get('/health').set('Origin', origin)).headers['access-control-allow-origin'] === origin;

    expect(await allowed('http://localhost:8081')).toBe(true);
    expect(await allowed('http://localhost.example.org')).toBe(false);
    expect(await allowed('https://app.example.org', { CORS_ORIGINS: 'https://example.org, https://app.example.org' })).toBe(true);
});
