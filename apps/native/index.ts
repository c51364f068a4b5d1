import { registerApp } from "@/register-app";

registerApp({});
