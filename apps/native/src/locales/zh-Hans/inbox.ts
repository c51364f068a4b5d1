export default {
  markAllRead: "全部已读",
  sections: { unread: "未读", read: "更早" },
  unread: "未读",
  source: {
    shot: "镜头 {{number}}",
    deletedShot: "已删除的镜头",
    project: "项目评论",
  },
  empty: {
    title: "还没有人提到你",
    message: "剧组成员在评论里 @ 你时，会显示在这里。",
  },
  push: {
    section: "通知",
    label: "有人提到我",
    enable: "开启",
    otherAccount: "这条通知属于另一个账号。",
    title: { undetermined: "剧组找你时，第一时间知道", denied: "通知已关闭" },
    message: {
      undetermined: "有人提到你时接收通知。",
      granted: "有人提到你时，你会收到通知。",
      denied: "提到你的评论仍会出现在“消息”中。如需提醒，请在设置中允许通知。",
      unavailable: "此版本不支持推送通知。提到你的评论会出现在“消息”中。",
    },
    state: { undetermined: "未开启", granted: "已开启", denied: "已关闭", unavailable: "仅应用内" },
  },
};
