export default {
  newProject: "新增專案",
  noShots: "尚無鏡頭",
  loading: "正在載入專案",
  loadFailed: "專案載入失敗",
  empty: {
    title: "建立你的第一個專案",
    message: "輸入一個鏡頭，按 Enter，接著寫下一個。\n分鏡圖隨寫隨成。",
    footnote: "要加入劇組？請開啟邀請連結。",
  },
  offline: {
    title: "目前處於離線狀態",
    message: "連上網路後，你的專案會立即顯示。",
  },
  title: {
    label: "專案名稱",
    placeholder: "夜航",
    required: "請輸入專案名稱。",
    saved: "名稱已儲存",
  },
  aspectRatio: {
    label: "畫面比例",
    hint: "決定所有畫面的形狀，之後可以變更。",
    widescreen: "橫式",
    vertical: "直式",
    square: "方形",
    classic: "經典",
    portrait: "直幅",
    scope: "寬銀幕",
  },
  create: {
    action: "建立專案",
    offline: "連上網路後才能建立專案。",
  },
  settings: {
    readOnly: "只有擁有者和編輯者可以變更這些設定。",
  },
  delete: {
    action: "刪除專案",
    message: "專案的鏡頭、圖片、留言和通告單都會刪除，所有成員都將無法存取。",
    label: "輸入專案名稱以確認",
    offline: "連上網路後才能刪除專案。",
    done: "專案已刪除",
  },
};
