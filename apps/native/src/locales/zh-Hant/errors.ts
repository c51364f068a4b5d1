export default {
  "unreachable": "無法連線至伺服器，請檢查網路。",
  "server": "伺服器發生問題，請稍後再試。",
  "unknown": "發生錯誤，請再試一次。",
  "invalid": "伺服器未接受此內容。",
  "sessionExpired": "登入已過期，請重新登入以同步。",
  "notPermitted": "你沒有權限進行此變更。",
  "notFound": "此內容已不存在。",
  "projectNotFound": "你已無法存取此專案。",
  "tooLarge": "內容過大，無法傳送。",
  "tooManyRequests": "操作過於頻繁，請稍後再試。",
  "shotLimitReached": "每個專案最多 5,000 個鏡頭。",
  "sceneLimitReached": "每個專案最多 500 個場景。",
  "imageLimitReached": "每個鏡頭最多 6 張參考圖。",
  "imageTooLarge": "圖片不能超過 15 MB 或 5000 萬像素。",
  "invalidImage": "無法讀取這張圖片。",
  "localWriteFailed": "未儲存，請清理儲存空間後再試。",
  "cacheWriteFailed": "無法儲存離線副本，請清理儲存空間。"
};
