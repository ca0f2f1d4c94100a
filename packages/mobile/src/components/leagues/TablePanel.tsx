import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/styles';
import { Panel } from '../common';
import { StandingsTable, type StandingsRow } from './StandingsTable';

export function TablePanel(props: { label: string; rows: readonly StandingsRow[] }): ReactElement {
    return (
        <Panel style={styles.panel}>
            <StandingsTable {...props} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingVertical: 0, paddingHorizontal: space.m - 1 },
});
