import {
    buildRequestPath,
    errorResponseSchema,
    routeContracts,
    SECOND_MS,
    type RouteInput,
    type RouteName,
    type RouteOutput,
    type UntypedInput,
} from "@lapwing/core";
import axios from "axios";
import { ApiError } from "./ApiError";

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export type RequestOptions = {
    timeoutMs?: number;
    /** The body of a multipart route. */
    formData?: FormData;
};

/** Calls a route and validates its response. @throws ApiError. */
export type SendRequest = <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    options?: RequestOptions & { accessToken?: string },
) => Promise<RouteOutput<Name>>;

export function createHttpTransport(baseURL: string): SendRequest {
    const http = axios.create({ baseURL, validateStatus: null });
    return async (name, input, { timeoutMs = DEFAULT_TIMEOUT_MS, formData, accessToken } = {}) => {
        const contract = routeContracts[name];
        const untypedInput = input as UntypedInput;
        const response = await http
            .request<unknown>({
                method: contract.method,
                url: buildRequestPath(contract, untypedInput),
                data: formData ?? untypedInput.body,
                timeout: timeoutMs,
                headers: {
                    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
                    ...(formData && { "Content-Type": "multipart/form-data" }),
                },
            })
            .catch(() => {
                throw new ApiError(name, null, null);
            });
        if (response.status !== 200) {
            throw new ApiError(name, response.status, errorResponseSchema.safeParse(response.data).data?.error ?? null);
        }
        return contract.response.parse(response.data) as RouteOutput<typeof name>;
    };
}
