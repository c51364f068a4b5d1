export default {
  "banner": {
    "offline": "已离线，更改将在联网后同步",
    "syncing": "正在同步更改…",
    "failed": "部分更改未能同步",
    "changeCount_one": "{{count}} 项更改",
    "changeCount_other": "{{count}} 项更改",
    "hint": "查看未同步的更改"
  },
  "project": {
    "loading": "正在加载项目",
    "loadFailed": "无法打开此项目",
    "removedTitle": "项目不可用",
    "removedMessage": "该项目已被删除，或你不是其成员。",
    "showProjects": "查看我的项目"
  },
  "unsynced": {
    "title": "未同步的更改",
    "emptyTitle": "全部已同步",
    "emptyMessage": "没有信号时所做的更改会在这里等待，直到同步至服务器。",
    "failedSection": "未保存",
    "pendingSection": "等待同步",
    "stillOffline": "仍处于离线状态，更改已保存在本机。",
    "syncNow": "立即同步",
    "copy": "复制文字",
    "copied": "已复制",
    "dismiss": "忽略",
    "retry": "重试",
    "remove": "移除",
    "discard": "放弃",
    "discardTitle": "放弃这项更改？",
    "discardMessage": "它只保存在本设备上，放弃后无法恢复。"
  },
  "change": {
    "create": "新增{{item}}",
    "update": "编辑{{item}}",
    "move": "移动{{item}}",
    "delete": "删除{{item}}",
    "restore": "恢复{{item}}",
    "addTake": "增加一条",
    "removeTake": "减少一条",
    "lock": "锁定镜号",
    "renumber": "重新编排镜号",
    "unlock": "解锁镜号"
  },
  "item": {
    "projects": "项目",
    "memberships": "成员",
    "scenes": "场次",
    "shots": "镜头",
    "images": "参考图",
    "comments": "评论",
    "shootDays": "拍摄日",
    "callSheets": "通告单",
    "crewCalls": "人员通告"
  }
};
