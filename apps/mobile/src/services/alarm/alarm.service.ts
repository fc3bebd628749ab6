// TODO: implement.
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";

export class AlarmService {
    constructor(
        readonly base: BaseServices,
        _recorder: RecorderService,
    ) {}

    async start(): Promise<void> {}
}
