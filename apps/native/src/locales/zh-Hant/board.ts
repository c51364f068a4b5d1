export default {
  describeShot: "描述這個鏡頭",
  quotedDialogue: "「{{dialogue}}」",
  empty: {
    title: "分鏡圖從這裡開始",
    editorMessage: "在分鏡表輸入的每個鏡頭，都會成為分鏡圖上的一張卡片。",
    readerMessage: "團隊新增鏡頭後，卡片會立即顯示在這裡。",
    action: "新增鏡頭",
  },
  playback: {
    open: "播放分鏡圖",
    close: "關閉播放",
    play: "播放",
    pause: "暫停",
    replay: "重新播放",
    previous: "上一個鏡頭",
    next: "下一個鏡頭",
    timeline: "時間軸",
    position: "第 {{index}} 個鏡頭，共 {{total}} 個",
    emptyTitle: "沒有可播放的鏡頭",
    emptyMessage: "新增鏡頭或恢復不拍的鏡頭後，即可播放分鏡圖。",
  },
};
