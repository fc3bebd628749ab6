import { contactSchema, type ContactFields, type EmergencyContact } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { BaseServices } from "./createBaseServices";
import { runInBackground } from "./runInBackground";
import type { PersistedStore } from "./storage/StoreRegistry";

/** Offline behaviour: edits apply on the phone at once, and replace the server's list when it can be reached. */
export class ContactsService {
    readonly store: PersistedStore<{ contacts: EmergencyContact[]; hasUnsentChanges: boolean }>;
    private readonly syncMutex = new Mutex();

    constructor(private readonly base: BaseServices) {
        this.store = base.stores.createUserStore({
            name: "contacts",
            schema: z.object({ contacts: z.array(contactSchema), hasUnsentChanges: z.boolean() }),
            initialState: { contacts: [], hasUnsentChanges: false },
        });
        base.connection.addSyncTask("syncContacts", () => this.syncContacts());
    }

    /** Adds a contact, or replaces the one with `id`. */
    saveContact(fields: ContactFields, id = this.base.adapters.system.createUuid()): Promise<void> {
        return this.changeContacts((contacts) =>
            contacts.some((contact) => contact.id === id)
                ? contacts.map((contact) => (contact.id === id ? { ...fields, id } : contact))
                : [...contacts, { ...fields, id }],
        );
    }

    removeContact(id: string): Promise<void> {
        return this.changeContacts((contacts) => contacts.filter((contact) => contact.id !== id));
    }

    syncContacts(): Promise<void> {
        return this.syncMutex.runExclusive(async () => {
            const { api } = this.base;
            const sentState = this.store.getState();
            const { contacts } = sentState.hasUnsentChanges
                ? await api.call("replaceContacts", { body: { contacts: sentState.contacts } })
                : await api.call("listContacts", {});
            await this.store.update((state) => (state === sentState ? { contacts, hasUnsentChanges: false } : {}));
        });
    }

    private async changeContacts(applyChange: (contacts: EmergencyContact[]) => EmergencyContact[]): Promise<void> {
        await this.store.update(({ contacts }) => ({ contacts: applyChange(contacts), hasUnsentChanges: true }));
        runInBackground("syncContacts", this.syncContacts());
    }
}
