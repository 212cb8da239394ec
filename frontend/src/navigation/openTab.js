/** Shows the tab `tabName` from any signed-in screen, and closes the screens above the tabs. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
