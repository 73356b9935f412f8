const name = 'BalanceWidget';
const title = 'Owed to you';
const description = 'Your unpaid total and the latest activity.';

function createWidgetPlugins(applicationId) {
  const androidWidget = {
    name,
    label: title,
    description,
    previewImage: './assets/widget-preview.png',
    minWidth: '250dp',
    minHeight: '140dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
  };
  const iosWidget = {
    name,
    displayName: title,
    description,
    ios: { supportedFamilies: ['systemMedium'] },
  };

  return [
    ['react-native-android-widget', { widgets: [androidWidget] }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widget`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [iosWidget],
      },
    ],
  ];
}

module.exports = { createWidgetPlugins };
