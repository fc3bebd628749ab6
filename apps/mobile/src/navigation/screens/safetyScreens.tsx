import { EmergencyContactsScreen } from "../../features/contacts/screens/EmergencyContactsScreen";
import { defineScreen } from "../defineScreen";

export const safetyScreens = {
    EmergencyContacts: defineScreen(EmergencyContactsScreen, "contacts.title"),
};
