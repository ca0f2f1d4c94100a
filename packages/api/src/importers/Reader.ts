import type { SourceKind } from '../ingest/records';
import type { BatchBuilder } from './BatchBuilder';
import type { Content } from './Content';

/** One format. It says which files are its own, and turns them into records. */
export interface Reader {
    kind: SourceKind;
    recognises(content: Content): boolean;
    read(content: Content, builder: BatchBuilder): void;
}
