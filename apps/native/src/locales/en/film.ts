export default {
  "size": {
    "ECU": "ECU",
    "CU": "CU",
    "MCU": "MCU",
    "MS": "MS",
    "MLS": "MLS",
    "LS": "LS",
    "ELS": "ELS",
    "INSERT": "INSERT"
  },
  "sizeName": {
    "ECU": "Extreme close-up",
    "CU": "Close-up",
    "MCU": "Medium close-up",
    "MS": "Medium shot",
    "MLS": "Medium long shot",
    "LS": "Long shot",
    "ELS": "Extreme long shot",
    "INSERT": "Insert"
  },
  "movement": {
    "static": "Static",
    "pan": "Pan",
    "tilt": "Tilt",
    "dolly": "Dolly",
    "truck": "Truck",
    "zoom": "Zoom",
    "handheld": "Handheld",
    "gimbal": "Gimbal",
    "crane": "Crane",
    "other": "Other"
  },
  "status": {
    "draft": "Draft",
    "ready": "Ready",
    "shot": "Shot",
    "dropped": "Dropped"
  },
  "timeOfDay": {
    "day": "Day",
    "night": "Night",
    "dawn": "Dawn",
    "dusk": "Dusk"
  },
  "role": {
    "owner": "Owner",
    "editor": "Can edit",
    "status": "Status only",
    "viewer": "View only"
  },
  "field": {
    "number": "Shot number",
    "scene": "Scene",
    "content": "Frame content",
    "shotSize": "Shot size",
    "movement": "Movement",
    "focalLength": "Focal length",
    "dialogue": "Dialogue",
    "duration": "Duration",
    "notes": "Notes",
    "status": "Status",
    "takes": "Takes"
  },
  "shortField": {
    "shotSize": "Size",
    "focalLength": "Focal"
  },
  "noScene": "No scene",
  "untitledShot": "Untitled shot",
  "shotTitle": "Shot {{number}}",
  "sceneTitle": "Scene {{number}}",
  "shotCount_one": "{{count}} shot",
  "shotCount_other": "{{count}} shots",
  "progress": "{{completed}}/{{total}} shot",
  "runtime": "Runtime"
};
