import type { EmergencyContact } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useContacts(): EmergencyContact[] {
    return useStore(useServices().contacts.store, (state) => state.contacts);
}
