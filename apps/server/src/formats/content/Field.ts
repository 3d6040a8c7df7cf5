import { isMap, isNode, isScalar, isSeq, type LineCounter, type Node } from "yaml";
import type { z } from "zod";
import { faultOf } from "../unreadableFile";
import { describeFinding, type Findings } from "../findings";
import { describeIssue, explainIssue } from "./schemaIssues";

interface Source {
  file: string;
  lines: LineCounter;
  findings: Findings;
}

/** A value in a YAML file that knows its line, so that anything said about it can name the place. */
export class Field {
  constructor(
    private readonly source: Source,
    readonly value: unknown,
    private readonly node: unknown,
    /** Where the field starts or, for a missing one, where its parent does. */
    private readonly offset: number,
  ) {}

  get file(): string {
    return this.source.file;
  }

  get line(): number {
    return this.source.lines.linePos(this.offset).line;
  }

  at(...path: PropertyKey[]): Field {
    return path.reduce<Field>((field, step) => field.child(step), this);
  }

  items(): Field[] {
    return Array.isArray(this.value) ? this.value.map((_, index) => this.child(index)) : [];
  }

  /** The value, if it is text: enough to check keys and references in an entry that has other faults. */
  text(): string | undefined {
    return typeof this.value === "string" ? this.value.trim() : undefined;
  }

  fault(reason: string): void {
    this.source.findings.faults.push({ file: this.file, line: this.line, reason });
  }

  note(reason: string): void {
    this.source.findings.notes.push({ file: this.file, line: this.line, reason });
  }

  /** The checked value, or null once each of its faults is reported. */
  parse<Output>(schema: z.ZodType<Output>): Output | null {
    const result = schema.safeParse(this.value, { error: explainIssue });
    for (const issue of result.error?.issues ?? []) {
      const paths = issue.code === "unrecognized_keys" ? issue.keys.map((key) => [...issue.path, key]) : [issue.path];
      for (const path of paths) this.at(...path).fault(describeIssue(issue, path, this.at(...path).value));
    }
    return result.data ?? null;
  }

  /** What `read` makes of the file that this field names, or null once its fault is reported. */
  async attempt<Result>(read: () => Promise<Result>): Promise<Result | null> {
    try {
      return await read();
    } catch (error) {
      this.fault(describeFinding(faultOf(error, String(this.value))));
      return null;
    }
  }

  private child(step: PropertyKey): Field {
    const value = typeof this.value === "object" && this.value ? Reflect.get(this.value, step) : undefined;
    const pair = isMap(this.node) ? this.node.items.find(({ key }) => isScalar(key) && key.value === step) : undefined;
    const item = isSeq(this.node) ? this.node.items[Number(step)] : undefined;
    const start = [pair?.key, item].find((node): node is Node => isNode(node));
    return new Field(this.source, value, pair?.value ?? item, start?.range?.[0] ?? this.offset);
  }
}
