// The reasons that React Native, the Expo modules and Sentry give in their own manifests.
const REASONS_BY_API = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
];
const ANONYMOUS_DATA_TYPES = ['CrashData'];

/** The iOS privacy manifest. The stores' data safety forms must list the same data. */
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, ...ANONYMOUS_DATA_TYPES].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(type),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
