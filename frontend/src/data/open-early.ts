// Opens the database on its own thread while the screens' code is still loading.
import { isSsoWindow } from "@/device/sso-window";
import { appSession } from "./app-session";

if (!isSsoWindow()) appSession();
