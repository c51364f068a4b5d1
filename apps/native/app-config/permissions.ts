/**
 * The texts of iOS's permission prompts, by language. Android writes its own.
 *
 * The photo picker needs no permission, but the App Store requires the library text of any app
 * that links expo-image-picker. The share sheet's Save Image requires the "Add" text.
 */
export const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Take reference photos for your shots.",
    NSPhotoLibraryUsageDescription: "Choose reference images for your shots.",
    NSPhotoLibraryAddUsageDescription: "Save an exported storyboard to your photos.",
    NSLocationWhenInUseUsageDescription: "Use where you are now as a call sheet’s location.",
  },
  "zh-Hans": {
    NSCameraUsageDescription: "用于为镜头拍摄参考图。",
    NSPhotoLibraryUsageDescription: "用于为镜头选择参考图。",
    NSPhotoLibraryAddUsageDescription: "用于将导出的分镜长图保存到相册。",
    NSLocationWhenInUseUsageDescription: "用于将你的当前位置设为通告单的拍摄地点。",
  },
  "zh-Hant": {
    NSCameraUsageDescription: "用於為鏡頭拍攝參考圖。",
    NSPhotoLibraryUsageDescription: "用於為鏡頭選擇參考圖。",
    NSPhotoLibraryAddUsageDescription: "用於將匯出的分鏡長圖儲存到相簿。",
    NSLocationWhenInUseUsageDescription: "用於將你目前的位置設為通告單的拍攝地點。",
  },
};

/**
 * Permissions that Expo's template or a library declares for features that the app does not use.
 * WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera requires it before Android 10.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];
