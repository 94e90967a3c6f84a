import { createStatementCache, MAX_CACHED_STATEMENTS } from "@/api/database/statementCache";

let preparedSql;
let finalizedSql;
let execute;

beforeEach(() => {
    preparedSql = [];
    finalizedSql = [];
    execute = createStatementCache(async (sql) => {
        preparedSql.push(sql);
        return {
            async execute(parameters) {
                if (sql === "failing") throw new Error("database or disk is full");
                return [parameters];
            },
            finalize: async () => void finalizedSql.push(sql),
        };
    });
});

test("a statement is prepared once for consecutive runs", async () => {
    await execute("first", [1]);

    expect(await execute("first", [2])).toEqual([[2]]);
    expect(preparedSql).toEqual(["first"]);
});

test("concurrent runs do not share a statement", async () => {
    await execute("first");

    await Promise.all([execute("first"), execute("first")]);

    expect({ preparedSql, finalizedSql }).toEqual({ preparedSql: ["first", "first"], finalizedSql: ["first"] });
});

test("a full cache finalizes the least recently used statement", async () => {
    for (let index = 0; index < MAX_CACHED_STATEMENTS; index++) await execute(`statement ${index}`);
    await execute("statement 0");

    await execute("one more");

    expect(finalizedSql).toEqual(["statement 1"]);
});

test("a failed statement is finalized", async () => {
    await expect(execute("failing")).rejects.toThrow("disk is full");

    expect(finalizedSql).toEqual(["failing"]);
});
