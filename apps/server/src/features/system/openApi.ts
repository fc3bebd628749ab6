import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { errorResponseSchema, routeContracts, type RouteContract } from "@lapwing/core";

const JSON_TYPE = "application/json";
const errorSchema = errorResponseSchema.meta({ id: "Error" });

export function buildOpenApiDocument(publicBaseUrl: string): object {
    const registry = new OpenAPIRegistry();
    registry.registerComponent("securitySchemes", "accessToken", {
        type: "http",
        scheme: "bearer",
        bearerFormat: "JWT",
    });
    for (const [operationId, contract] of Object.entries<RouteContract>(routeContracts)) {
        const { method, path, summary, isPublic, params, query, body, response, responseType = JSON_TYPE } = contract;
        registry.registerPath({
            operationId,
            method,
            summary,
            path: path.replace(/:(\w+)/g, "{$1}"),
            security: isPublic ? [] : [{ accessToken: [] }],
            request: { params, query, body: body && { required: true, content: { [JSON_TYPE]: { schema: body } } } },
            responses: {
                200: { description: "Success", content: { [responseType]: { schema: response } } },
                default: { description: "Error", content: { [JSON_TYPE]: { schema: errorSchema } } },
            },
        });
    }
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: "3.1.0",
        info: { title: "Lapwing API", version: "1" },
        servers: [{ url: publicBaseUrl }],
    });
}
