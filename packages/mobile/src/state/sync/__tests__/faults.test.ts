import { DAY, HOUR, MAX_LIVE_IDS, MINUTE, SECOND } from '@football-filter/shared';
import { someLeague, someLeagues } from '@/__tests__/support/someLeagues';
import { createFootballClient } from '@/services/footballClient';
import { createHttp, sendTokens } from '@/services/http';
import { refreshLeagues, resyncLeague } from '..';
import { FaultyServer, refuse, sendJson, sendPage, type Misbehaviour } from './support/faultyServer';
import { TestPhone } from './support/testPhone';

// The phone presets have no XMLHttpRequest, so axios goes through Node's sockets.
jest.mock('axios', () => jest.requireActual('../../../../../../node_modules/axios/dist/node/axios.cjs'));

const LIST = '/leagues';
const SPAIN = '/leagues/es.1/snapshot';

let server: FaultyServer;
let http: ReturnType<typeof createHttp>;
let phone: TestPhone;
/** Only a path that is set to hang gets a short time-out, so that a slow machine fails nothing else. */
const hang: Misbehaviour = () => {};

beforeEach(async () => {
    server = new FaultyServer();
    http = createHttp(await server.listen());
    http.defaults.proxy = false;
    http.interceptors.request.use((request) => (server.faults[request.url!] === hang ? { ...request, timeout: 50 } : request));
    phone = new TestPhone(createFootballClient(http));

    server.snapshots = someLeagues({ goals: 1 }, ['de.1', 'es.1']);
    await phone.launch();
    server.snapshots = someLeagues({ goals: 2 }, ['de.1', 'es.1']);
});

afterEach(() => server.close());

const cutOff: Misbehaviour = (response, body) => {
    const text = JSON.stringify(body);
    response.writeHead(200, { 'Content-Length': Buffer.byteLength(text) }).write(text.slice(0, 40), () => response.destroy());
};

const MISBEHAVIOURS: [string, string, Misbehaviour][] = [
    ['a time-out', 'timeout', hang],
    ['a 500', 'server', refuse(500, 'internal')],
    ['a proxy’s 502', 'server', sendPage(502)],
    ['a 429', 'busy', refuse(429, 'tooManyRequests')],
    ['a dropped connection', 'unreachable', (response) => response.destroy()],
    ['a body cut off', 'garbled', cutOff],
    ['half a body sent as if whole', 'garbled', (response, body) => response.end(JSON.stringify(body).slice(0, 40))],
    ['a Wi-Fi login page', 'garbled', sendPage(200)],
    ['a Wi-Fi login page with its own status', 'garbled', sendPage(511)],
];

it.each<(typeof MISBEHAVIOURS)[number]>([
    ...MISBEHAVIOURS,
    ['a newer format', 'newerFormat', (response, body) => sendJson(response, { format: body.format + 1 })],
    ['a column cut short', 'garbled', (response, body) => sendJson(response, { ...body, matches: { ...body.matches, home: [] } })],
    ['another league', 'garbled', (response) => sendJson(response, someLeague('fr.1'))],
    ['sample data under a real list', 'moved', (response) => sendJson(response, someLeague('es.1', { sample: true }))],
    ['a 404', 'moved', refuse(404, 'notFound')],
])('fails a league on %s, keeps its old data and recovers', async (_name, fault, misbehaviour) => {
    server.faults = { [SPAIN]: misbehaviour };
    await phone.wait(DAY);
    expect(phone.sync.downloads['es.1']).toMatchObject({ syncState: 'failed', retryState: { fault, count: 1 } });
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 1 });

    await phone.launch();
    expect(phone.sync.downloads['es.1'].syncState).toBe('failed');
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 1 });

    server.faults = {};
    await phone.wait(MINUTE);
    expect(phone.sync.downloads['es.1']).toMatchObject({ syncState: 'ready', retryState: null });
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 2 });
});

it.each<(typeof MISBEHAVIOURS)[number]>([
    ...MISBEHAVIOURS,
    ['a turn back to sample data', 'onlySample', (response, body) => sendJson(response, { ...body, sample: true })],
    ['an empty list', 'noLeagues', (response) => sendJson(response, { sample: false, leagues: [] })],
    ['an empty list of sample data', 'noLeagues', (response) => sendJson(response, { sample: true, leagues: [] })],
    ['a list with a broken entry', 'garbled', (response, body) => sendJson(response, { ...body, leagues: [body.leagues[0], {}] })],
])('drops no league when asking for the list meets %s', async (_name, fault, misbehaviour) => {
    server.faults = { [LIST]: misbehaviour };
    await phone.do(refreshLeagues());
    expect(phone.sync.outage).toMatchObject({ fault, count: 1 });

    server.faults = {};
    await phone.wait(MINUTE - SECOND);
    expect(phone.goals).toEqual({ 'de.1': 1, 'es.1': 1 });
    await phone.wait(SECOND);
    expect(phone.sync.outage).toBeNull();
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 2 });
});

const NOON = 'Wed, 01 Jul 2020 12:00:00 GMT';

it.each([
    [LIST, 429, '7200', 2 * HOUR],
    [SPAIN, 503, '7200', 2 * HOUR],
    [LIST, 503, 'Wed, 01 Jul 2020 15:00:00 GMT', 3 * HOUR],
    [LIST, 429, '5', MINUTE],
    [LIST, 429, 'soon', MINUTE],
    [LIST, 429, '99999999999', DAY],
])('waits as long as is reasonable when %s answers %i with Retry-After: %s', async (path, status, asked, wait) => {
    server.faults = { [path]: (response) => void response.writeHead(status, { 'Retry-After': asked, Date: NOON }).end() };
    await phone.wait(DAY);
    server.faults = {};
    server.requests.length = 0;

    await phone.setOnline(false);
    await phone.setOnline(true);
    await phone.wait(wait - SECOND);
    expect(server.requests).toEqual([]);
    await phone.wait(SECOND);
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 2 });
});

it('starts with its data when the backend is down', async () => {
    server.faults = { [LIST]: (response) => response.destroy() };
    phone.now += DAY;
    await phone.launch();
    expect(phone.sync.outage?.fault).toBe('unreachable');
    expect(phone.goals).toEqual({ 'de.1': 1, 'es.1': 1 });
});

it('keeps the old league on a full disk, and takes the new one once there is room', async () => {
    const bigger = someLeague('es.1', { goals: 2 });
    bigger.teams[0].name = 'A very long name '.repeat(2000);
    server.snapshots[1] = bigger;
    // SQLite raises the limit to the file's present size, and from there answers as it does on a full disk.
    phone.file.database.exec('PRAGMA max_page_count = 1');
    await phone.wait(DAY);
    expect(phone.sync.downloads['es.1']).toMatchObject({ syncState: 'failed', retryState: { fault: 'noRoom' } });
    await phone.launch();
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 1 });

    phone.file.database.exec('PRAGMA max_page_count = 1000');
    await phone.do(resyncLeague('es.1'));
    expect(phone.goals).toEqual({ 'de.1': 2, 'es.1': 2 });
});

it('makes one request where nothing has changed', async () => {
    await phone.wait(DAY);
    server.requests.length = 0;
    await phone.wait(DAY);
    expect(server.requests.map(({ url }) => url)).toEqual([LIST]);
});

it('sends the session’s token while there is one', async () => {
    server.requests.length = 0;
    let token: string | null = 'secret';
    sendTokens(http, () => token);
    await phone.backend.leagues();
    token = null;
    await phone.backend.leagues();
    expect(server.requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer secret', undefined]);
});

it('asks for live scores in calls of the size that the backend takes', async () => {
    const state = {
        id: 'a',
        status: 'live',
        minute: 9,
        homeGoals: 0,
        awayGoals: 0,
        kickoff: '2027-01-06T12:00:00Z',
        timeKnown: true,
    };
    server.faults = { '/live': (response) => sendJson(response, { matches: [state] }) };
    server.requests.length = 0;
    const states = await phone.backend.live(Array.from({ length: MAX_LIVE_IDS + 1 }, (_, at) => `m${at}`));
    expect(server.requests.map(({ url }) => decodeURIComponent(url!).split(',').length)).toEqual([MAX_LIVE_IDS, 1]);
    expect(states.map(({ kickoff }) => kickoff)).toEqual([phone.now, phone.now]);
});
