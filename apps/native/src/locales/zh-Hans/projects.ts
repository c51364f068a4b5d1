export default {
  newProject: "新建项目",
  noShots: "暂无镜头",
  loading: "正在加载项目",
  loadFailed: "项目加载失败",
  empty: {
    title: "创建你的第一个项目",
    message: "输入一个镜头，按回车，接着写下一个。\n故事板随写随成。",
    footnote: "要加入剧组？请打开邀请链接。",
  },
  offline: {
    title: "当前处于离线状态",
    message: "联网后，你的项目会立即显示。",
  },
  title: {
    label: "项目名称",
    placeholder: "夜航",
    required: "请输入项目名称。",
    saved: "名称已保存",
  },
  aspectRatio: {
    label: "画幅比例",
    hint: "决定所有画面的形状，之后可以修改。",
    widescreen: "横屏",
    vertical: "竖屏",
    square: "方形",
    classic: "经典",
    portrait: "竖幅",
    scope: "宽银幕",
  },
  create: {
    action: "创建项目",
    offline: "联网后才能创建项目。",
  },
  settings: {
    readOnly: "只有所有者和编辑者可以修改这些设置。",
  },
  delete: {
    action: "删除项目",
    message: "项目的镜头、图片、评论和通告单都会被删除，所有成员都将无法访问。",
    label: "输入项目名称以确认",
    offline: "联网后才能删除项目。",
    done: "项目已删除",
  },
};
