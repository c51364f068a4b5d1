export default {
  "unreachable": "无法连接服务器，请检查网络。",
  "server": "服务器出了问题，请稍后重试。",
  "unknown": "出了点问题，请重试。",
  "invalid": "服务器未接受此内容。",
  "sessionExpired": "登录已过期，请重新登录以同步。",
  "notPermitted": "你没有权限进行此更改。",
  "notFound": "该内容已不存在。",
  "projectNotFound": "你已无法访问此项目。",
  "tooLarge": "内容过大，无法发送。",
  "tooManyRequests": "操作过于频繁，请稍后重试。",
  "shotLimitReached": "每个项目最多 5,000 个镜头。",
  "sceneLimitReached": "每个项目最多 500 个场景。",
  "imageLimitReached": "每个镜头最多 6 张参考图。",
  "imageTooLarge": "图片不能超过 15 MB 或 5000 万像素。",
  "invalidImage": "无法读取这张图片。",
  "localWriteFailed": "未保存，请清理存储空间后重试。",
  "cacheWriteFailed": "无法保存离线副本，请清理存储空间。"
};
