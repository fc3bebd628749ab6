import { DEFAULT_RATE_LIMITS } from "@lapwing/server/http/rateLimiter";
import { createLogger } from "@lapwing/server/logger";
import { connectToFakeStripe } from "./fakes/stripe/stripeKeys";
import type { ServerReport } from "./forkServer";
import { startDevBackend } from "./startDevBackend";

const [databaseUrl, stripeUrl = "", port] = process.argv.slice(2);
const backend = await startDevBackend({
    port: Number(port),
    databaseUrl,
    paymentProcessor: connectToFakeStripe(stripeUrl),
    logger: createLogger("info"),
    rateLimits: { ordersPerAthlete: { ...DEFAULT_RATE_LIMITS.ordersPerAthlete, points: 1e9 } },
});
process.on("message", () => {
    const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage();
    const report: ServerReport = {
        cpuMs: (userCPUTime + systemCPUTime) / 1000,
        peakMemoryMb: (maxRSS * 1024) / 1e6,
        sentMailCount: backend.mailer.messages.length,
    };
    process.send?.(report);
});
process.on("disconnect", () => process.exit());
process.send?.(backend.apiUrl);
