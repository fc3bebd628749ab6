// TODO: implement.
import type { BaseServices } from "../createBaseServices";
import type { ContactsService } from "../contacts.service";

export class SafetyService {
    constructor(
        readonly base: BaseServices,
        _contacts: ContactsService,
    ) {}

    async start(): Promise<void> {}
}
