// TODO: implement.
import type { BaseServices } from "../createBaseServices";

export class CommunityService {
    constructor(readonly base: BaseServices) {}
}
