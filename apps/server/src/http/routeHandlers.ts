import type { ParsedContractInput, RouteContract } from "@lapwing/core";
import type { Request, Response } from "express";
import type { z } from "zod";

type HandlerInput<Contract> = ParsedContractInput<Contract> & {
    request: Request;
    response: Response;
    /** The caller's IPv4 address or IPv6 network. */
    clientAddress: string;
} & (Contract extends { isPublic: true } ? unknown : { userId: string });

/** One handler for each of `Contracts`. Its input is validated, and its result is stripped to the response schema. */
export type RouteHandlers<Contracts extends Record<string, RouteContract>> = {
    [Name in keyof Contracts]: (input: HandlerInput<Contracts[Name]>) => Promise<z.output<Contracts[Name]["response"]>>;
};
