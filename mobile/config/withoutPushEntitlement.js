const { withEntitlementsPlist } = require('expo/config-plugins');

/** Notifications are local, but expo-notifications and expo-widgets always add this entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
