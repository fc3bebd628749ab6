// TODO: implement.
import { defineContracts } from "../api/contract";

export const liveLocationContracts = defineContracts({});
