import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppSelector } from '@/state/hooks';
import { selectLeaguesOpened } from '@/state/sync';
import { useAppTheme } from '@/styles';

/** Holds back a screen that is opened just after the start, until the stored leagues have been read. */
export function WithLeagues({ children }: PropsWithChildren): ReactNode {
    const { colors } = useAppTheme();
    return useAppSelector(selectLeaguesOpened) ? (
        children
    ) : (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.waiting} />
    );
}

const styles = StyleSheet.create({
    waiting: { flex: 1 },
});
