import {
    CamelCasePlugin,
    PostgresDialect,
    PostgresQueryCompiler,
    type PluginTransformQueryArgs,
    type QueryCompiler,
    type RootOperationNode,
} from "kysely";

/** `CamelCasePlugin` copies each query's whole tree to rename its identifiers, so the compiler renames them instead. */
class ResultCasePlugin extends CamelCasePlugin {
    override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
        return node;
    }

    convertToSnakeCase(identifier: string): string {
        return this.snakeCase(identifier);
    }
}

export const resultCasePlugin = new ResultCasePlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
    protected override sanitizeIdentifier(identifier: string): string {
        return super.sanitizeIdentifier(resultCasePlugin.convertToSnakeCase(identifier));
    }
}

export class SnakeCaseDialect extends PostgresDialect {
    override createQueryCompiler(): QueryCompiler {
        return new SnakeCaseCompiler();
    }
}
