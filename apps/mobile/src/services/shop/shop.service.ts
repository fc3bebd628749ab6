// TODO: implement.
import type { BaseServices } from "../createBaseServices";

export class ShopService {
    constructor(readonly base: BaseServices) {}
}
