import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Returns the first `sql` code block after `heading` in a page under docs/, so that tests run what operators read. */
export function readDocumentSql(fileName: string, heading: string): string {
    const markdown = readFileSync(join(import.meta.dirname, "../../docs", fileName), "utf8");
    const script = markdown.split(`# ${heading}\n`)[1]?.match(/```sql\n(.*?)```/s)?.[1];
    if (!script) throw new Error(`fileName=${fileName} has no SQL under heading=${heading}`);
    return script;
}
