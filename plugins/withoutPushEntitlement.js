const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the remote push entitlement that expo-notifications always adds. Mods run in reverse
 * order, so app.json must list this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
