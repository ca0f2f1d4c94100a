import type { Formats } from '@/i18n/formats';
import { useAppSelector } from '@/state/hooks';
import { selectFormats } from '@/state/preferences/preferencesSlice';

export function useFormats(): Formats {
    return useAppSelector(selectFormats);
}
