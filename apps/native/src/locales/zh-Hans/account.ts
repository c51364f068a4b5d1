export default {
  "signIn": {
    "tagline": "规划每个镜头，记下每一条。\n让整个剧组看到同一个画面。",
    "email": "邮箱",
    "invalidEmail": "请输入邮箱地址，例如 lena@example.com。",
    "sendCode": "发送验证码",
    "or": "或",
    "apple": "通过 Apple 登录",
    "appleFailed": "通过 Apple 登录失败。请重试，或改用邮箱登录。",
    "footnote": "无需密码，我们会把 6 位验证码发到你的邮箱。"
  },
  "code": {
    "title": "请查收邮件",
    "message": "请输入发送到 {{email}} 的 6 位验证码，10 分钟内有效。",
    "label": "6 位验证码",
    "verify": "登录",
    "resend": "重新发送验证码",
    "resendIn": "{{seconds}} 秒后可重新发送",
    "resent": "已发送新的验证码"
  },
  "name": {
    "title": "怎么称呼你？",
    "message": "剧组成员会在评论里看到这个名字，也用它来 @ 你。",
    "label": "你的名字",
    "required": "请输入名字。",
    "saved": "名字已保存",
    "switchAccount": "换个账号"
  },
  "language": {
    "title": "应用语言",
    "system": "跟随系统"
  },
  "signOut": {
    "action": "退出登录",
    "pendingTitle": "退出并丢弃修改？",
    "pendingMessage_other": "还有 {{count}} 项修改尚未同步，退出后会从这台设备上删除。"
  },
  "title": "账号",
  "offline": "联网后才能修改账号。",
  "delete": {
    "action": "删除账号",
    "hint": "你拥有的项目会一并删除。你在其他项目中的评论会保留，但不再显示你的名字。",
    "confirmTitle": "删除你的账号？",
    "confirmProjects": "以下项目也会被删除，所有成员都将无法访问：",
    "confirmMessage": "此操作无法撤销。如有订阅，请到购买渠道取消。",
    "done": "账号已删除"
  }
};
