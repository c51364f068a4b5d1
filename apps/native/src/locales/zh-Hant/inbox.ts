export default {
  markAllRead: "全部標為已讀",
  sections: { unread: "未讀", read: "稍早" },
  unread: "未讀",
  source: {
    shot: "鏡頭 {{number}}",
    deletedShot: "已刪除的鏡頭",
    project: "專案留言",
  },
  empty: {
    title: "還沒有人提及你",
    message: "劇組成員在留言中 @ 你時，會顯示在這裡。",
  },
  push: {
    section: "通知",
    label: "有人提及我",
    enable: "開啟",
    otherAccount: "這則通知屬於另一個帳號。",
    title: { undetermined: "劇組找你時，第一時間知道", denied: "通知已關閉" },
    message: {
      undetermined: "有人提及你時接收通知。",
      granted: "有人提及你時，你會收到通知。",
      denied: "提及你的留言仍會出現在收件匣。如需提醒，請在設定中允許通知。",
      unavailable: "此版本不支援推播通知。提及你的留言會出現在收件匣。",
    },
    state: { undetermined: "未開啟", granted: "已開啟", denied: "已關閉", unavailable: "僅收件匣" },
  },
};
