// Every type is stored with the account, serves a feature and is never used for tracking.
const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  // The push token.
  "DeviceID",
  // The crew's numbers on a call sheet.
  "PhoneNumber",
  // A call sheet's location, when it is taken from the device.
  "PreciseLocation",
  "PhotosorVideos",
  "OtherUserContent",
  "PurchaseHistory",
  "CrashData",
];

// Apple's reason codes for the calls in React Native, MMKV, Sentry and the Expo modules.
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
