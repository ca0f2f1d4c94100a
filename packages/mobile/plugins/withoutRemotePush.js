const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Every notification is local, yet expo-notifications claims Apple's push service, which a free developer account cannot sign.
 * Plugins run from last to first, so this one is listed before it.
 */
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });
