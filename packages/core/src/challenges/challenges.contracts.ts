// TODO: implement.
import { defineContracts } from "../api/contract";

export const challengesContracts = defineContracts({});
