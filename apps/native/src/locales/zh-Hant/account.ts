export default {
  "signIn": {
    "tagline": "規劃每個鏡頭，記下每次拍攝。\n讓整個劇組看到同一個畫面。",
    "email": "電子郵件",
    "invalidEmail": "請輸入電子郵件地址，例如 lena@example.com。",
    "sendCode": "傳送驗證碼",
    "or": "或",
    "apple": "使用 Apple 登入",
    "appleFailed": "無法使用 Apple 登入。請再試一次，或改用電子郵件。",
    "footnote": "不需密碼，我們會將 6 位數驗證碼寄到你的信箱。"
  },
  "code": {
    "title": "請查看信箱",
    "message": "請輸入寄到 {{email}} 的 6 位數驗證碼，10 分鐘內有效。",
    "label": "6 位數驗證碼",
    "verify": "登入",
    "resend": "重新傳送驗證碼",
    "resendIn": "{{seconds}} 秒後可重新傳送",
    "resent": "已傳送新的驗證碼"
  },
  "name": {
    "title": "該怎麼稱呼你？",
    "message": "劇組成員會在留言中看到這個名稱，也用它來標註你。",
    "label": "你的名稱",
    "required": "請輸入名稱。",
    "saved": "名稱已儲存",
    "switchAccount": "改用其他帳號"
  },
  "language": {
    "title": "App 語言",
    "system": "跟隨系統"
  },
  "signOut": {
    "action": "登出",
    "pendingTitle": "要登出並捨棄變更嗎？",
    "pendingMessage_other": "還有 {{count}} 項變更尚未同步，登出後會從這台裝置上刪除。"
  },
  "title": "帳號",
  "offline": "連上網路後才能變更帳號。",
  "delete": {
    "action": "刪除帳號",
    "hint": "你擁有的專案會一併刪除。你在其他專案中的留言會保留，但不再顯示你的名稱。",
    "confirmTitle": "要刪除你的帳號嗎？",
    "confirmProjects": "以下專案也會一併刪除，所有成員都將無法存取：",
    "confirmMessage": "此操作無法復原。如有訂閱，請到購買的商店取消。",
    "done": "帳號已刪除"
  }
};
