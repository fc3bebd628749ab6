import type { RouteContract, UntypedInput } from "@lapwing/core";
import fc from "fast-check";
import { z } from "zod";

type JsonSchema = z.core.JSONSchema.JSONSchema;

const MALFORMED_VALUES = fc.oneof(
    fc.constantFrom<unknown>(
        "",
        " ",
        "\0",
        "a\0b",
        "%",
        "\\",
        "'; --",
        "../..",
        "NaN",
        "1e999",
        "𝒜".repeat(600),
        -1,
        0,
        0.5,
        2 ** 31,
        2 ** 53,
        1e308,
        5e-324,
        null,
        undefined,
        true,
        [],
        {},
        [[]],
        [null],
    ),
    fc.jsonValue({ maxDepth: 2 }),
);

function createStrings({ format, pattern, minLength = 1, maxLength = 20 }: JsonSchema, ids: string[]) {
    if (format === "uuid") return fc.constantFrom(...ids);
    // fast-check cannot generate Unicode property classes.
    if (pattern?.includes("@")) return fc.emailAddress();
    if (pattern && !pattern.includes("\\p"))
        return fc.oneof(fc.stringMatching(new RegExp(pattern)), fc.constantFrom("DE", "EUR", "UTC"));
    return fc.string({ minLength, maxLength: Math.max(minLength, Math.min(maxLength, 20)), unit: "grapheme" });
}

function createWellFormedValues(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
    const createChild = (child: unknown) => createValues(child as JsonSchema, ids);
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) return fc.oneof(...alternatives.map(createChild));
    if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    const range = { min: schema.minimum ?? -(2 ** 40), max: schema.maximum ?? 2 ** 40 };
    switch (schema.type) {
        case "object":
            return fc.record(
                Object.fromEntries(
                    Object.entries(schema.properties ?? {}).map(([name, child]) => [name, createChild(child)]),
                ),
                { requiredKeys: schema.required ?? [] },
            );
        case "array":
            return fc.array(createChild(schema.items ?? {}), { minLength: schema.minItems, maxLength: 3 });
        case "string":
            return createStrings(schema, ids);
        case "integer":
            return fc.integer(range);
        case "number":
            return fc.double({ ...range, noNaN: true });
        case "boolean":
            return fc.boolean();
        default:
            return fc.constant(null);
    }
}

/** Mostly values of the schema, so that a malformed part gets past validation as far as it can. */
function createValues(schema: JsonSchema, ids: string[]) {
    return fc.oneof(
        { arbitrary: createWellFormedValues(schema, ids), weight: 7 },
        { arbitrary: MALFORMED_VALUES, weight: 1 },
    );
}

/** Generates requests for a route. Each well-formed id is one of `ids`. */
export function createRouteInputs({ params, query, body }: RouteContract, ids: string[]): fc.Arbitrary<UntypedInput> {
    const convertSchema = (schema: z.ZodType = z.object({})) =>
        z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
    return fc.record({
        params: createWellFormedValues(convertSchema(params), ids),
        query: createWellFormedValues(convertSchema(query), ids),
        body: createValues(convertSchema(body), ids),
    }) as fc.Arbitrary<UntypedInput>;
}
