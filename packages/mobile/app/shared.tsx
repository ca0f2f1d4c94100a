import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

/** Where a share link lands. It gives way to a builder of its own, so that a draft already open stays as it is. */
export default function SharedRoute(): ReactElement {
    const { f = '' } = useLocalSearchParams<{ f?: string }>();
    return <Redirect href={{ pathname: '/builder', params: { f } }} />;
}
