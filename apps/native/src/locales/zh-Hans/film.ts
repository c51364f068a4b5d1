export default {
  "size": {
    "ECU": "大特写",
    "CU": "特写",
    "MCU": "近景",
    "MS": "中景",
    "MLS": "中全景",
    "LS": "全景",
    "ELS": "远景",
    "INSERT": "插入"
  },
  "sizeName": {
    "ECU": "大特写",
    "CU": "特写",
    "MCU": "近景",
    "MS": "中景",
    "MLS": "中全景",
    "LS": "全景",
    "ELS": "远景",
    "INSERT": "插入"
  },
  "movement": {
    "static": "固定",
    "pan": "横摇",
    "tilt": "俯仰",
    "dolly": "推拉",
    "truck": "横移",
    "zoom": "变焦",
    "handheld": "手持",
    "gimbal": "稳定器",
    "crane": "升降",
    "other": "其他"
  },
  "status": {
    "draft": "草稿",
    "ready": "待拍",
    "shot": "已拍",
    "dropped": "弃用"
  },
  "timeOfDay": {
    "day": "日",
    "night": "夜",
    "dawn": "晨",
    "dusk": "昏"
  },
  "role": {
    "owner": "所有者",
    "editor": "可编辑",
    "status": "仅改状态",
    "viewer": "仅查看"
  },
  "field": {
    "number": "镜号",
    "scene": "场次",
    "content": "画面内容",
    "shotSize": "景别",
    "movement": "运镜",
    "focalLength": "焦距",
    "dialogue": "台词",
    "duration": "时长",
    "notes": "备注",
    "status": "状态",
    "takes": "条数"
  },
  "shortField": {
    "shotSize": "景别",
    "focalLength": "焦距"
  },
  "noScene": "未分场",
  "untitledShot": "未命名镜头",
  "shotTitle": "镜头 {{number}}",
  "sceneTitle": "第 {{number}} 场",
  "shotCount_other": "{{count}} 个镜头",
  "progress": "已拍 {{completed}}/{{total}}",
  "runtime": "总时长"
};
