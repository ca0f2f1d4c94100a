import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MODEST_SCALE, noFocusBox, radius, regular, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { InputFrame } from './InputFrame';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.field, { backgroundColor: colors.surface }]}>
            <InputFrame focused={focused} />
            <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                {...MODEST_SCALE}
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                value={value}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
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
    field: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, paddingLeft: space.m },
    input: { ...regular, ...noFocusBox, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: space.s, fontSize: 16 },
});
