const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement that expo-notifications always adds: local notifications need none.
 * List this plugin before expo-notifications, because mods run in reverse order.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
