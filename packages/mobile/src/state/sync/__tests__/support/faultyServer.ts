import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Snapshot } from '@football-filter/shared';
import { listOf } from '@/__tests__/support/fakeBackend';

/** Answers in place of the right answer, which it is given. */
export type Misbehaviour = (response: ServerResponse, body: any) => void;

export const sendJson = (response: ServerResponse, body: unknown, status = 200) =>
    void response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

export const refuse = (status: number, code: string) => (response: ServerResponse) =>
    sendJson(response, { error: { code, message: 'No.' } }, status);

export const sendPage = (status: number) => (response: ServerResponse) =>
    void response.writeHead(status, { 'Content-Type': 'text/html' }).end('<html><form>Accept the terms to go online</form></html>');

/** The backend's football calls over real HTTP on a loopback port, with a misbehaviour for any path. */
export class FaultyServer {
    snapshots: Snapshot[] = [];
    faults: Record<string, Misbehaviour> = {};
    readonly requests: IncomingMessage[] = [];
    private readonly server = createServer((request, response) => this.answer(request, response));

    async listen() {
        await once(this.server.listen(0, '127.0.0.1'), 'listening');
        return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    }

    async close() {
        this.server.closeAllConnections();
        await new Promise((resolve) => this.server.close(resolve));
    }

    private answer(request: IncomingMessage, response: ServerResponse) {
        this.requests.push(request);
        const [path] = request.url!.split('?');
        const snapshot = this.snapshots.find(({ league }) => path === `/leagues/${league.id}/snapshot`);
        const body = path === '/leagues' ? listOf(this.snapshots) : snapshot;
        (this.faults[path] ?? (body ? sendJson : refuse(404, 'notFound')))(response, body);
    }
}
