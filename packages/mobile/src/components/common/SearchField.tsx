import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radius, regular, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { IconAction } from './IconAction';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={[styles.input, { color: colors.onSurface }]}
            />
            {value !== '' && <IconAction icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control, paddingLeft: space.m },
    input: { ...regular, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: space.s, fontSize: 16 },
});
