import type { BatchBuilder } from '../BatchBuilder';
import type { Layout } from './columns';
import { readAliases, readDeductions, readPlayers } from './lists';
import { readMatches } from './matches';
import { type Header, readRows, type Row } from './table';

const READERS: Record<Layout, (rows: Row[], builder: BatchBuilder, header: Header) => void> = {
    matches: readMatches,
    players: readPlayers,
    deductions: readDeductions,
    aliases: readAliases,
};

export function readCsv(text: string, header: Header, builder: BatchBuilder): void {
    READERS[header.layout](readRows(text, header, builder), builder, header);
}
