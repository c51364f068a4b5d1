import account from "./account";
import billing from "./billing";
import board from "./board";
import callSheets from "./call-sheets";
import comments from "./comments";
import common from "./common";
import errors from "./errors";
import exportStrings from "./exports";
import film from "./film";
import imports from "./imports";
import inbox from "./inbox";
import members from "./members";
import onSet from "./on-set";
import plan from "./plan";
import projects from "./projects";
import share from "./share";
import shots from "./shots";
import sync from "./sync";

export const zhHans = {
  account,
  billing,
  board,
  callSheets,
  comments,
  common,
  errors,
  exports: exportStrings,
  film,
  imports,
  inbox,
  members,
  onSet,
  plan,
  projects,
  share,
  shots,
  sync,
};
