module.exports = {
    presets: ['babel-preset-expo'],
    // Leaves out the parts of Paper that the app does not use. Libraries need no plugin, and so get Expo's quicker compiler.
    overrides: [
        { exclude: (file) => file?.includes('node_modules'), env: { production: { plugins: ['react-native-paper/babel'] } } },
    ],
};
