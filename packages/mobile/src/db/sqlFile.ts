export type SqlValue = string | number | Uint8Array;

/** The part of expo-sqlite that the app uses. */
export interface SqlConnection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(sql: string): Promise<Row[]>;
    closeAsync(): Promise<void>;
}

/** Why nothing can be stored. The app then runs on what it downloads, until it is closed. */
export type StorageProblem = 'otherTab' | 'insecureOrigin' | 'unavailable';

export interface SqlFile {
    /** Takes the file for this app alone, or says why it cannot be had. */
    claim(): Promise<StorageProblem | null>;
    open(): Promise<SqlConnection>;
    erase(): Promise<void>;
}
