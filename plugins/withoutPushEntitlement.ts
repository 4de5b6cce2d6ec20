import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the entitlement that expo-notifications always adds; local reminders need none. Mods run
 * in reverse order, so app.json lists this plugin before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
