import { Writable } from 'node:stream';
import express from 'express';
import request from 'supertest';
import { z } from 'zod';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { createLogger } from '../../config/logger';
import { sendErrors, rejectUnknownPath } from '../errors';
import { logRequests } from '../requestLog';
import { validBody } from '../validate';

const database = sharedTestDatabase();
let log = '';
const logger = createLogger('debug', new Writable({ write: (line, _encoding, done) => done(void (log += line)) }));

const app = express()
    .use(logRequests(logger))
    .post('/notes/:id', validBody(z.object({ text: z.string().trim() })), async ({ body }, response) => {
        response.json(await database.query('SELECT $1::text AS text', [body.text]));
    })
    .post('/broken', validBody(z.object({ password: z.string() })), ({ body }) =>
        database.query('SELECT nonsense, $1', [body.password])
    )
    .use(rejectUnknownPath, sendErrors(logger));

const post = (path: string, body: string | object) => request(app).post(path).type('json').send(body);
const errorBody = (code: string, message: RegExp) => ({ error: { code, message: expect.stringMatching(message) } });

it('hands the handler what the schema made of the body', async () => {
    await post('/notes/1', { text: ' tidy ', extra: 1 }).expect(200, [{ text: 'tidy' }]);
});

it.each([
    ['a wrong field', () => post('/notes/1', { text: 1 }), 400, errorBody('invalidRequest', /^text: /)],
    [
        'malformed JSON',
        () => post('/notes/1', '{"text": hunter2'),
        400,
        errorBody('invalidRequest', /^The body is not valid JSON.$/),
    ],
    ['a form', () => request(app).post('/notes/1').send('text=a'), 400, errorBody('invalidRequest', /application\/json/)],
    ['a NUL character', () => post('/notes/1', { text: 'a\0b' }), 400, errorBody('invalidRequest', /NUL/)],
    ['a malformed path', () => post('/notes/%E0', { text: 'a' }), 400, errorBody('invalidRequest', /decode/)],
    ['a huge body', () => post('/notes/1', { text: 'a'.repeat(20_000) }), 413, errorBody('tooLarge', /16384 bytes/)],
    ['an unknown path', () => request(app).put('/notes/1'), 404, errorBody('notFound', /PUT/)],
])('answers %s with an error code and a message', async (_case, send, status, body) => {
    expect(await send()).toMatchObject({ status, body });
});

it('logs an unexpected failure without the request’s secrets, and tells the caller nothing of it', async () => {
    const response = await post('/broken?token=hunter2', { password: 'hunter2' }).auth('hunter2', { type: 'bearer' });

    expect(response).toMatchObject({ status: 500, body: errorBody('internal', /^Something went wrong on the server.$/) });
    expect(log).toContain('nonsense');
    expect(log).not.toContain('hunter2');
});
