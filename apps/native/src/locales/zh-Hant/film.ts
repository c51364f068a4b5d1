export default {
  "size": {
    "ECU": "大特寫",
    "CU": "特寫",
    "MCU": "近景",
    "MS": "中景",
    "MLS": "中全景",
    "LS": "全景",
    "ELS": "遠景",
    "INSERT": "插入"
  },
  "sizeName": {
    "ECU": "大特寫",
    "CU": "特寫",
    "MCU": "近景",
    "MS": "中景",
    "MLS": "中全景",
    "LS": "全景",
    "ELS": "遠景",
    "INSERT": "插入"
  },
  "movement": {
    "static": "固定",
    "pan": "橫搖",
    "tilt": "直搖",
    "dolly": "推軌",
    "truck": "橫移",
    "zoom": "變焦",
    "handheld": "手持",
    "gimbal": "穩定器",
    "crane": "升降",
    "other": "其他"
  },
  "status": {
    "draft": "草稿",
    "ready": "待拍",
    "shot": "已拍",
    "dropped": "不拍"
  },
  "timeOfDay": {
    "day": "日",
    "night": "夜",
    "dawn": "晨",
    "dusk": "昏"
  },
  "role": {
    "owner": "擁有者",
    "editor": "可編輯",
    "status": "僅改狀態",
    "viewer": "僅檢視"
  },
  "field": {
    "number": "鏡號",
    "scene": "場次",
    "content": "畫面內容",
    "shotSize": "景別",
    "movement": "運鏡",
    "focalLength": "焦距",
    "dialogue": "台詞",
    "duration": "時長",
    "notes": "備註",
    "status": "狀態",
    "takes": "拍攝次數"
  },
  "shortField": {
    "shotSize": "景別",
    "focalLength": "焦距"
  },
  "noScene": "未分場",
  "untitledShot": "未命名鏡頭",
  "shotTitle": "鏡頭 {{number}}",
  "sceneTitle": "第 {{number}} 場",
  "shotCount_other": "{{count}} 個鏡頭",
  "progress": "已拍 {{completed}}/{{total}}",
  "runtime": "總時長"
};
