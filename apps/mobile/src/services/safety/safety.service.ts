import { createStore } from "zustand/vanilla";
import type { ContactsService } from "../contacts.service";
import type { BaseServices } from "../createBaseServices";
import { LiveShareService } from "./liveShare.service";
import { SosLocationService } from "./sosLocation.service";
import { SosTextsService } from "./sosTexts.service";

export class SafetyService {
    readonly sheetStore = createStore(() => ({ isOpen: false }));
    readonly location: SosLocationService;
    readonly liveShare: LiveShareService;
    readonly texts: SosTextsService;

    constructor(base: BaseServices, contacts: ContactsService) {
        this.location = new SosLocationService(base);
        this.liveShare = new LiveShareService(base, this.location);
        this.texts = new SosTextsService(base, contacts, this.location, this.liveShare);
    }

    async start(): Promise<void> {
        this.location.start();
        this.liveShare.start();
    }
}
