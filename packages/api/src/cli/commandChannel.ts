import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import express from 'express';
import type { DatabaseInUseError } from '../db/database';
import type { ImportProgress, ImportService } from '../importers/files/importFiles';
import { bearerToken } from '../middleware/bearerToken';
import { listen } from '../server';

// Only one process can open an embedded database. While `serve` has it, commands ask that server to do their work, on a loopback
// port of its own. The address and a token lie in the database's folder, so whoever may open the database may use them.

type Method = keyof ImportService;

/** An answer has one of these on each line, and ends with the result or the error. */
type Message = { progress: ImportProgress } | { result: unknown } | { error: string };

const METHODS: Method[] = ['importPaths', 'sources', 'forget'];
const MAX_REQUEST_BYTES = '10mb';

const addressFile = (databaseFolder: string): string => path.join(databaseFolder, 'commands.json');

/** Lets other processes' commands use this import service. Resolves to the function that ends that. */
export async function acceptCommands(databaseFolder: string, imports: ImportService): Promise<() => Promise<void>> {
    const token = randomUUID();
    const app = express().use((request, response, next) => (bearerToken(request) === token ? next() : response.sendStatus(401)));
    for (const method of METHODS) {
        app.post(`/${method}`, express.json({ limit: MAX_REQUEST_BYTES }), async (request, response) => {
            const send = (message: Message): void => void response.write(`${JSON.stringify(message)}\n`);
            const work = imports[method] as (...args: unknown[]) => Promise<unknown>;
            response.flushHeaders();
            await work(...request.body, (progress: ImportProgress) => send({ progress })).then(
                (result) => send({ result }),
                (error) => send({ error: error.message })
            );
            response.end();
        });
    }

    const server = await listen('127.0.0.1', 0);
    server.answerWith(app);
    const close = (): Promise<void> => rm(addressFile(databaseFolder), { force: true }).finally(server.close);
    await writeFile(addressFile(databaseFolder), JSON.stringify({ url: server.url, token }), { mode: 0o600 }).catch(
        async (error) => {
            await close();
            throw error;
        }
    );
    return close;
}

/** The import service of the server that has the database. Paths must be absolute. It throws `inUse` if another command has it. */
export function importsOfServer(inUse: DatabaseInUseError): ImportService {
    async function post(method: Method, args: unknown[]): Promise<Response> {
        const { url, token } = JSON.parse(await readFile(addressFile(inUse.folder), 'utf8'));
        const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
        return fetch(`${url}/${method}`, { method: 'POST', headers, body: JSON.stringify(args) });
    }

    async function ask<Result>(method: Method, args: unknown[], onProgress?: (progress: ImportProgress) => void): Promise<Result> {
        const response = await post(method, args).catch(() => undefined);
        if (!response?.ok || !response.body) throw inUse;
        for await (const line of createInterface(Readable.fromWeb(response.body))) {
            const message: Message = JSON.parse(line);
            if ('error' in message) throw new Error(message.error);
            if ('result' in message) return message.result as Result;
            onProgress?.(message.progress);
        }
        throw new Error('The server stopped before it had finished. Run the command again.');
    }

    return {
        importPaths: (paths, options, onProgress) => ask('importPaths', [paths, options], onProgress),
        sources: () => ask('sources', []),
        forget: (paths) => ask('forget', [paths]),
    };
}
