import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import request from 'supertest';
import { listen } from '../server';

it('says so when the port is taken', async () => {
    const first = await listen('127.0.0.1', 0);
    const port = Number(new URL(first.url).port);
    await expect(listen('127.0.0.1', port)).rejects.toThrow(`Port ${port} is already in use`);
    await first.close();
});

it('finishes the request under way when it closes, and takes no new one', async () => {
    const events = new EventEmitter();
    const server = await listen('127.0.0.1', 0);
    server.answerWith((_request, response) => events.once('answer', () => response.end('done')).emit('asked'));

    const underWay = request(server.url)
        .get('/')
        .then(({ text }) => text);
    await once(events, 'asked');
    const closed = server.close();
    await expect(request(server.url).get('/')).rejects.toThrow('ECONNREFUSED');
    events.emit('answer');

    expect(await underWay).toBe('done');
    await closed;
});

it('answers every request of a crowd that came before it was ready', async () => {
    const server = await listen('127.0.0.1', 0);
    const paths = Array.from({ length: 30 }, (_, number) => `/${number}`);
    const answers = Promise.all(paths.map(async (path) => (await request(server.url).get(path)).text));
    await pause(100);

    server.answerWith(({ url }, response) => response.end(url));
    expect(await answers).toEqual(paths);
    await server.close();
});
