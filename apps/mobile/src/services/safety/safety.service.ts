import { createStore } from "zustand/vanilla";
import type { ContactsService } from "../contacts.service";
import type { BaseServices } from "../createBaseServices";

export class SafetyService {
    readonly sheetStore = createStore(() => ({ isOpen: false }));

    constructor(
        readonly base: BaseServices,
        _contacts: ContactsService,
    ) {}

    async start(): Promise<void> {}
}
