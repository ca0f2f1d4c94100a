import { newBatch, type Batch } from '../ingest/records';
import { UnreadableFile, UnreadableLine } from './errors';

export interface ReadOptions {
    /** The id of the league, for a file that does not name one. */
    league?: string;
    /** The zone of a CSV file's times, where it does not write one. */
    timezone?: string;
    encoding?: string;
}

/** Reports a part of the current line that is left out. */
export type Note = (reason: string) => void;

const MAX_REMARKS = 100_000;

/** One file on its way to becoming a batch. It sees to it that a line ends as a record or as a remark. */
export class BatchBuilder {
    readonly batch = newBatch('csv');

    constructor(
        readonly path: string,
        readonly options: ReadOptions
    ) {}

    line(line: number, read: (note: Note) => void): void {
        const { remarks } = this.batch;
        const before = remarks.length;
        try {
            read((reason) => remarks.push({ line, reason, skipped: false }));
        } catch (error) {
            if (error instanceof UnreadableFile) throw new UnreadableFile(error.message, line);
            if (!(error instanceof UnreadableLine)) throw error;
            remarks.length = before;
            this.skip(line, error.message);
        }
    }

    skip(line: number, reason: string): void {
        const { remarks } = this.batch;
        if (remarks.push({ line, reason, skipped: true }) > MAX_REMARKS) {
            throw new UnreadableFile(`${remarks[0].reason}; and too many other lines cannot be read`, remarks[0].line);
        }
    }

    /** A few bad lines do not cost a file its good ones, but a file with only bad ones is refused. */
    finish(): Batch {
        const { matches, players, deductions, aliases, remarks } = this.batch;
        remarks.sort((a, b) => a.line - b.line);
        if (remarks.length > 0 && [matches, players, deductions, aliases].every((records) => records.length === 0)) {
            throw new UnreadableFile(`${remarks[0].reason}; and no other line can be read`, remarks[0].line);
        }
        return this.batch;
    }
}
