import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** JSON lines on standard error, which leaves standard output to a command's own answer. */
export function createLogger(level: Settings['logLevel'], destination: DestinationStream = process.stderr): Logger {
    return pino(
        {
            level,
            base: null,
            timestamp: pino.stdTimeFunctions.isoTime,
            formatters: { level: (label) => ({ level: label }) },
            // A driver's error carries the query's values, which can be e-mail addresses and tokens.
            serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) },
        },
        destination
    );
}
