// The way to undo a denied camera or microphone.
import { openSettings } from "expo-linking";

export const permissionHelp: string = "Allow it for Walkthrough in your phone's Settings.";

export const openSystemSettings: (() => void) | null = () => void openSettings();
