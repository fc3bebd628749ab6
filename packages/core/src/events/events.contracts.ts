// TODO: implement.
import { defineContracts } from "../api/contract";

export const eventsContracts = defineContracts({});
