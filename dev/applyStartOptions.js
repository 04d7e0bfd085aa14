export const DEV_PRO_ENTITLEMENT = {
  pro: true,
  purchaseId: 'dev-purchase',
  purchasedAt: '2027-01-01T12:00:00Z',
};

/** Applies the options `pro`, `preset`, `route` and `params` to the mounted app. */
export function applyStartOptions(options, { store, navigation }) {
  if (options.pro === '1') store.setState({ entitlement: DEV_PRO_ENTITLEMENT });
  if (options.preset) {
    store.getState().applySkyPreset(JSON.parse(options.preset));
    navigation.navigate('Tabs', { screen: 'Sky' });
  }
  if (options.route) navigation.navigate(options.route, JSON.parse(options.params ?? '{}'));
}
