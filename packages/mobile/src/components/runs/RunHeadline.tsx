import type { Criterion } from '@football-filter/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODEST_SCALE, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { Icon, MutedText, Tappable, Text } from '../common';
import { CriteriaKey, MOST_UNFOLDED } from './CriteriaKey';

interface RunHeadlineProps {
    title: string;
    detail?: string;
    criteria: readonly Criterion[];
    /** A link beside the title. */
    aside?: ReactNode;
}

/** The answer in a line. A tap shows or hides the criteria that it answers. */
export function RunHeadline({ title, detail, criteria, aside }: RunHeadlineProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [open, setOpen] = useState(criteria.length <= MOST_UNFOLDED);
    return (
        <>
            <View style={styles.line}>
                <Tappable role="button" aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
                    <Text variant="titleMedium" {...MODEST_SCALE} style={styles.title}>
                        {title}
                    </Text>
                    <MutedText>
                        {[detail, t('results.criteria', { count: criteria.length })].filter(Boolean).join(' · ')}
                        <Icon source={open ? 'chevron-up' : 'chevron-down'} size={14} color={colors.onSurfaceVariant} />
                    </MutedText>
                </Tappable>
                {aside}
            </View>
            {open && <CriteriaKey criteria={criteria} />}
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
    toggle: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, paddingVertical: 6 },
    title: { fontSize: 18 },
});
