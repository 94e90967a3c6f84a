import { AccessibilityInfo } from "react-native";
import Toast, { type ToastShowParams } from "react-native-toast-message";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

function presentToast(message: string, parameters: ToastShowParams): void {
    Toast.show({ text1: message, ...parameters });
    AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
    presentToast(message, { type: "info", position: "bottom", visibilityTime: SHORT_DURATION_MS });
}

/** A double tap on Undo calls `onUndo` once. */
export function showUndoToast(message: string, onUndo: () => void): void {
    let isUndone = false;
    function undoOnce(): void {
        if (!isUndone) onUndo();
        isUndone = true;
    }
    presentToast(message, {
        type: "info",
        position: "bottom",
        visibilityTime: LONG_DURATION_MS,
        props: { onUndo: undoOnce },
    });
}

/** Errors appear at the top, where an open keyboard cannot cover them. */
export function showErrorToast(message: string): void {
    presentToast(message, { type: "error", position: "top", visibilityTime: LONG_DURATION_MS });
}

export function hideToast(): void {
    Toast.hide();
}
