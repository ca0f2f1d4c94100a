import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND } from '@football-filter/shared';

/** Longer than the minute for which proxies keep an idle connection, so that they never use one as it closes. */
const KEEP_ALIVE = 65 * SECOND;
const TIME_TO_FINISH = 5 * SECOND;
/** Node accepts one connection a turn of its event loop. Short turns let newcomers in while others keep the server busy. */
const REQUESTS_PER_TURN = 8;

const LISTEN_PROBLEMS: Record<string, (host: string, port: number) => string> = {
    EADDRINUSE: (_host, port) => `Port ${port} is already in use. Stop what is using it, or choose another with --port.`,
    EACCES: (_host, port) => `This user may not listen on port ${port}. Choose another with --port.`,
    EADDRNOTAVAIL: (host) => `${host} is not an address of this machine. Choose another with --host.`,
};

interface HttpServer {
    url: string;
    /** Starts answering, first the requests that have been waiting. */
    answerWith(app: RequestListener): void;
    /** Takes no more connections, and gives the requests under way a few seconds to finish. */
    close(): Promise<void>;
}

/** Claims the port at once, so that a taken one is reported before any slow work begins. */
export async function listen(host: string, port: number): Promise<HttpServer> {
    const waiting: [IncomingMessage, ServerResponse][] = [];
    let app: RequestListener | undefined;

    function answerSome(): void {
        if (!app) return;
        for (const [request, response] of waiting.splice(0, REQUESTS_PER_TURN)) app(request, response);
        if (waiting.length > 0) setImmediate(answerSome);
    }

    const server = createServer({ keepAliveTimeout: KEEP_ALIVE }, (request, response) => {
        if (waiting.push([request, response]) === 1) setImmediate(answerSome);
    });
    await once(server.listen(port, host), 'listening').catch((error) => {
        throw new Error(LISTEN_PROBLEMS[error.code]?.(host, port) ?? `Cannot listen on ${host}: ${error.message}`);
    });

    return {
        url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
        answerWith(listener) {
            app = listener;
            answerSome();
        },
        async close() {
            if (!app) for (const [, response] of waiting) response.destroy();
            const sweep = setInterval(() => server.closeIdleConnections(), 50);
            const deadline = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH);
            await once(server.close(), 'close');
            clearInterval(sweep);
            clearTimeout(deadline);
        },
    };
}
