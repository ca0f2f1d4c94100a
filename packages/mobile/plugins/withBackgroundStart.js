const { withAppDelegate } = require('expo/config-plugins');

const FACTORY_KEPT = '    reactNativeFactory = factory\n';

const START_WITHOUT_SCENE = `
    // Woken for a background task, the app gets no scene.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
`;

/**
 * Expo's scene delegate is all that starts JavaScript on iOS, so the task of a closed app would wait until the app is opened.
 * This starts it without a window. A scene that connects later finds it running.
 */
module.exports = (config) =>
    withAppDelegate(config, (appDelegate) => {
        const { contents } = appDelegate.modResults;
        if (contents.includes(START_WITHOUT_SCENE)) return appDelegate;
        if (!contents.includes(FACTORY_KEPT)) throw new Error('Expo’s AppDelegate has changed. Update withBackgroundStart.js.');
        appDelegate.modResults.contents = contents.replace(FACTORY_KEPT, FACTORY_KEPT + START_WITHOUT_SCENE);
        return appDelegate;
    });
