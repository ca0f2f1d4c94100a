import {
    aggregationsFor,
    COMPARATORS,
    newCriterion,
    venuesFor,
    type Aggregation,
    type Comparator,
    type Criterion,
} from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segments } from '@/components/common';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';

// A criterion's segmented choices. Each is memoised on plain values, so that typing a number redraws none of them.

export type ChangeCriterion = (change: Partial<Criterion>) => void;

interface ChoiceProps<Value> {
    value: Value;
    change: ChangeCriterion;
}

interface ComparatorChoiceProps extends ChoiceProps<Comparator> {
    field: 'comparator' | 'perMatchComparator';
    /** That of the number beside it. */
    label: string;
}

export const ComparatorChoice = memo(function ComparatorChoice({
    field,
    label,
    value,
    change,
}: ComparatorChoiceProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Segments
            quiet
            label={t('builder.comparison', { label })}
            options={COMPARATORS.map((each) => ({
                value: each,
                label: COMPARATOR_SIGNS[each],
                accessibilityLabel: t(`builder.comparators.${each}`),
            }))}
            value={value}
            onChange={(comparator) => change({ [field]: comparator })}
            style={styles.comparators}
        />
    );
});

export const AggregationChoice = memo(function AggregationChoice(
    props: ChoiceProps<Aggregation> & { measureKey: string }
): ReactElement {
    const { measureKey, value, change } = props;
    const { t } = useTranslation();
    return (
        <Segments
            quiet
            label={t('builder.aggregation')}
            options={aggregationsFor({ ...newCriterion(), measureKey, aggregation: value }).map((each) => ({
                value: each,
                label: t(`builder.aggregations.${each}`),
            }))}
            value={value}
            onChange={(aggregation) => change({ aggregation })}
        />
    );
});

export const VenueChoice = memo(function VenueChoice(
    props: ChoiceProps<Criterion['venue']> & Pick<Criterion, 'subject'>
): ReactElement {
    const { subject, value, change } = props;
    const { t } = useTranslation();
    const labelOf = (venue: Criterion['venue']): string =>
        subject === 'headToHead' && (venue === 'home' || venue === 'away')
            ? t(`builder.grounds.${venue}`)
            : t(`builder.venues.${venue}`);
    return (
        <Segments
            quiet
            label={t('builder.venue')}
            options={venuesFor(subject).map((each) => ({ value: each, label: labelOf(each) }))}
            value={value}
            onChange={(venue) => change({ venue })}
        />
    );
});

const styles = StyleSheet.create({
    comparators: { flexGrow: 1 },
});
