export default {
  "banner": {
    "offline": "已離線，變更將在連線後同步",
    "syncing": "正在同步變更…",
    "failed": "部分變更未能同步",
    "changeCount_one": "{{count}} 項變更",
    "changeCount_other": "{{count}} 項變更",
    "hint": "查看未同步的變更"
  },
  "project": {
    "loading": "正在載入專案",
    "loadFailed": "無法開啟此專案",
    "removedTitle": "專案無法使用",
    "removedMessage": "此專案已被刪除，或你不是其成員。",
    "showProjects": "查看我的專案"
  },
  "unsynced": {
    "title": "未同步的變更",
    "emptyTitle": "全部已同步",
    "emptyMessage": "沒有訊號時所做的變更會在這裡等待，直到同步至伺服器。",
    "failedSection": "未儲存",
    "pendingSection": "等待同步",
    "stillOffline": "仍處於離線狀態，變更已儲存在本機。",
    "syncNow": "立即同步",
    "copy": "複製文字",
    "copied": "已複製",
    "dismiss": "忽略",
    "retry": "重試",
    "remove": "移除",
    "discard": "捨棄",
    "discardTitle": "捨棄這項變更？",
    "discardMessage": "它只儲存在本裝置上，捨棄後無法復原。"
  },
  "change": {
    "create": "新增{{item}}",
    "update": "編輯{{item}}",
    "move": "移動{{item}}",
    "delete": "刪除{{item}}",
    "restore": "復原{{item}}",
    "addTake": "增加一次拍攝",
    "removeTake": "減少一次拍攝",
    "lock": "鎖定鏡號",
    "renumber": "重新編排鏡號",
    "unlock": "解鎖鏡號"
  },
  "item": {
    "projects": "專案",
    "memberships": "成員",
    "scenes": "場次",
    "shots": "鏡頭",
    "images": "參考圖",
    "comments": "留言",
    "shootDays": "拍攝日",
    "callSheets": "通告單",
    "crewCalls": "人員通告"
  }
};
