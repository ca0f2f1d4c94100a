import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

function parseStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
    try {
        return text === null ? null : schema.parse(JSON.parse(text));
    } catch {
        return null;
    }
}

/** `null` where nothing is stored, or what is stored is damaged. */
export async function readStored<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return parseStored(await AsyncStorage.getItem(key), schema);
}

/** Each record has a key of its own, so that a damaged one never costs the others. */
export async function readStoredRecords<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([, text]) => parseStored(text, schema) ?? []);
}

export function writeStored(key: string, value: unknown): Promise<void> {
    return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStored(key: string): Promise<void> {
    return AsyncStorage.removeItem(key);
}
