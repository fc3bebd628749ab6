import { resolve } from "node:path";
import { reportMeasurements } from "../measurements";
import { verifyEmergency } from "./verifyEmergency";
import { verifyRoutes } from "./verifyRoutes";
import { verifyTracks } from "./verifyTracks";

const dataDirectory = process.argv[2];
if (!dataDirectory) {
    console.error("Usage: npm run verify:reference -- DIRECTORY");
    process.exit(2);
}

for (const verifyArea of [verifyTracks, verifyEmergency, verifyRoutes]) {
    reportMeasurements(await verifyArea(resolve(dataDirectory)));
}
