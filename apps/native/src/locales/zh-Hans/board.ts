export default {
  describeShot: "描述这个镜头",
  quotedDialogue: "“{{dialogue}}”",
  empty: {
    title: "故事板从这里开始",
    editorMessage: "在分镜表中输入的每个镜头，都会成为故事板上的一张卡片。",
    readerMessage: "团队添加镜头后，卡片会立即显示在这里。",
    action: "添加镜头",
  },
  playback: {
    open: "播放故事板",
    close: "关闭播放",
    play: "播放",
    pause: "暂停",
    replay: "重新播放",
    previous: "上一个镜头",
    next: "下一个镜头",
    timeline: "时间线",
    position: "第 {{index}} 个镜头，共 {{total}} 个",
    emptyTitle: "没有可播放的镜头",
    emptyMessage: "添加镜头或恢复已弃用的镜头后，即可播放故事板。",
  },
};
