import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { Icon, lineColor, Panel, Tappable, Text } from '../common';

interface LinkRowProps {
    title: string;
    /** For screen readers, where the title and the children do not say it. */
    label?: string;
    onPress(): void;
}

/** A row that leads to another page. Its children stand after the title, or under it where room is short. */
export function LinkRow({ title, label, onPress, children }: PropsWithChildren<LinkRowProps>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable
            role="button"
            aria-label={label ?? title}
            onPress={onPress}
            style={[styles.row, lineColor(colors.outlineVariant)]}
        >
            <View style={styles.content}>
                <Text variant="titleSmall" style={styles.title}>
                    {title}
                </Text>
                {children}
            </View>
            <Icon source="chevron-right" size={20} color={colors.outline} />
        </Tappable>
    );
}

/** A card of rows that each end in a hairline. The last one's lies under the card's own edge. */
export function RowsPanel({ children }: PropsWithChildren): ReactElement {
    return (
        <Panel style={styles.panel}>
            <View style={styles.rows}>{children}</View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: TOUCH_TARGET + space.xs,
        paddingVertical: space.s,
        paddingLeft: space.page,
        paddingRight: space.s,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, rowGap: space.xs },
    title: { flexGrow: 1, flexShrink: 1 },
    panel: { padding: 0 },
    rows: { marginBottom: -StyleSheet.hairlineWidth },
});
