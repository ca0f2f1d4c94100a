import type { Comparator, ProblemCode } from '@football-filter/shared';
import type { Dispatch, PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftEdit } from '@/state/builder/draft';
import { CriterionChoice } from './CriterionChoice';
import { Field, FieldRow } from './Field';

interface ComparisonFieldProps {
    label: string;
    field: 'comparator' | 'perMatchComparator';
    value: Comparator;
    problem?: ProblemCode;
    window?: number;
    edit: Dispatch<DraftEdit>;
}

/** ≥, ≤ or =, then the number that it is given as its child. */
export function ComparisonField({
    label,
    problem,
    window,
    children,
    ...choice
}: PropsWithChildren<ComparisonFieldProps>): ReactElement {
    const { t } = useTranslation();
    return (
        <Field label={label}>
            <FieldRow problem={problem} window={window}>
                <View style={styles.comparators}>
                    <CriterionChoice {...choice} label={t('builder.comparison', { label })} />
                </View>
                {children}
            </FieldRow>
        </Field>
    );
}

const styles = StyleSheet.create({
    comparators: { flexGrow: 1 },
});
