// TODO: implement.
import { defineContracts } from "../api/contract";

export const leaderboardsContracts = defineContracts({});
