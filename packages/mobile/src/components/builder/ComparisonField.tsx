import { COMPARATORS, type Comparator, type ProblemCode } from '@football-filter/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import { Segments } from '../common';
import { Field, FieldRow } from './Field';

interface ComparisonFieldProps {
    label: string;
    comparator: Comparator;
    problem?: ProblemCode;
    window: number;
    onCompare(comparator: Comparator): void;
}

/** ≥, ≤ or =, then the number that it is given as its child. */
export function ComparisonField({
    comparator,
    onCompare,
    children,
    label,
    ...row
}: PropsWithChildren<ComparisonFieldProps>): ReactElement {
    const { t } = useTranslation();
    const options = COMPARATORS.map((value) => ({
        value,
        label: COMPARATOR_SIGNS[value],
        accessibilityLabel: t(`builder.comparators.${value}`),
    }));
    return (
        <Field label={label}>
            <FieldRow {...row}>
                <View style={styles.comparators}>
                    <Segments
                        quiet
                        label={t('builder.comparison', { label })}
                        options={options}
                        value={comparator}
                        onChange={onCompare}
                    />
                </View>
                {children}
            </FieldRow>
        </Field>
    );
}

const styles = StyleSheet.create({
    comparators: { flexGrow: 1 },
});
