import Toast from "react-native-toast-message";
import { i18n } from "../i18n/i18n";
import { ApiError, getRefusal } from "../services/api/ApiError";

export function isConnectionError(error: unknown): boolean {
    return error instanceof ApiError && error.status === null;
}

/** Returns the server's message for a 4xx, and a general one for any other failure. */
export function getErrorMessage(error: unknown): string {
    if (isConnectionError(error)) return i18n.t("common.errors.offline");
    return (
        getRefusal(error)?.message ??
        i18n.t(error instanceof ApiError ? "common.errors.server" : "common.errors.unexpected")
    );
}

export function showToast(message: string): void {
    Toast.show({ type: "success", text1: message });
}

export function showErrorToast(error: unknown): void {
    Toast.show({ type: "error", text1: getErrorMessage(error) });
}
