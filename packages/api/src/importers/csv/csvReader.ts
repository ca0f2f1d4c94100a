import { nameKey } from '../../catalogue';
import type { SourceKind } from '../../ingest/records';
import type { BatchBuilder } from '../BatchBuilder';
import type { Reader } from '../Reader';
import type { Layout } from './columns';
import { type Header, readRows, type Row } from './table';

interface CsvFormat {
    layout: Layout;
    kind?: SourceKind;
    /** Sets of headings, any one of which marks the format's files. Without it, every file of the layout is the format's. */
    markedBy?: string[][];
    read(rows: Row[], builder: BatchBuilder, header: Header): void;
}

export function csvReader({ layout, kind = 'csv', markedBy = [[]], read }: CsvFormat): Reader {
    const marks = markedBy.map((headings) => headings.map(nameKey));
    return {
        kind,
        recognises: ({ header }) =>
            header?.layout === layout && marks.some((keys) => keys.every((key) => header.keys.includes(key))),
        read({ text, header }, builder) {
            if (!header) return;
            const positionsRead = new Set(Object.values(header.columns));
            builder.batch.columnsPassedOver = header.headings.filter(
                (heading, position) => heading !== '' && !positionsRead.has(position)
            );
            read(readRows(text, header, builder), builder, header);
        },
    };
}
