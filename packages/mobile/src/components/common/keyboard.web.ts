// A browser keeps fields clear of its keyboard by itself, which spares the web build the animation library.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
