import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins'

/**
 * Reminders are local, yet expo-notifications always adds the push entitlement. Plugins take effect in reverse, so
 * this one must be applied before it.
 */
export const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment']
    return entitled
  })
