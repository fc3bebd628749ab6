import type { z } from "zod";

export type RouteContract = {
    method: "get" | "post" | "put" | "patch" | "delete";
    /** In Express syntax. */
    path: string;
    summary: string;
    /** A route requires a bearer token unless this is set. */
    isPublic?: true;
    params?: z.ZodObject;
    query?: z.ZodObject;
    /** The JSON body. A handler reads any other kind of body from the request itself. */
    body?: z.ZodType;
    maxBodyBytes?: number;
    response: z.ZodType;
    /** The media type of a response that is sent as it is, not as JSON. */
    responseType?: string;
};

export function defineContracts<const Contracts extends Record<string, RouteContract>>(
    contracts: Contracts,
): Contracts {
    return contracts;
}

type InputPart = "params" | "query" | "body";

/** What a client sends. */
export type ContractInput<Contract> = { [Part in keyof Contract & InputPart]: z.input<Contract[Part]> };

/** What a handler receives after validation. */
export type ParsedContractInput<Contract> = { [Part in keyof Contract & InputPart]: z.output<Contract[Part]> };

export type UntypedInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

/** Returns the path and query string of a request. */
export function buildRequestPath({ path }: RouteContract, { params = {}, query = {} }: UntypedInput): string {
    const queryString = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
        .join("&");
    const pathname = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
    return queryString ? `${pathname}?${queryString}` : pathname;
}
