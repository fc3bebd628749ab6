import { useServices } from "../providers/servicesContext";
import { showErrorToast } from "./feedback";

/** Returns a handler that opens Lapwing's page in the phone's settings. */
export function useOpenAppSettings(): () => void {
    const { system } = useServices().adapters;
    return () => void system.openAppSettings().catch(showErrorToast);
}
