import { sql } from "drizzle-orm";

import { createDatabase } from "@/api/database/database";
import { NewerDatabaseError } from "@/api/database/migrate";
import { openSqlJsConnection } from "@/test/sqlJsConnection";

const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT)--> statement-breakpoint\nINSERT INTO notes VALUES ('kept')";
const SECOND_MIGRATION =
    "UPDATE notes SET body = upper(body)--> statement-breakpoint\nALTER TABLE notes ADD rank INTEGER DEFAULT 1";

let connection;

function openDatabase(migrations) {
    return createDatabase(async () => connection, migrations);
}

function readNotes(database) {
    return database.read((db) => db.all(sql`SELECT * FROM notes`));
}

beforeEach(async () => {
    connection = await openSqlJsConnection();
    await readNotes(openDatabase([FIRST_MIGRATION]));
});

test("opening applies only the migrations that are pending", async () => {
    expect(await readNotes(openDatabase([FIRST_MIGRATION, SECOND_MIGRATION]))).toEqual([["KEPT", 1]]);
});

test("an interrupted migration changes nothing", async () => {
    connection.failingStatements = /ALTER/;

    await expect(readNotes(openDatabase([FIRST_MIGRATION, SECOND_MIGRATION]))).rejects.toThrow("disk is full");

    expect(await readNotes(openDatabase([FIRST_MIGRATION]))).toEqual([["kept"]]);
});

test("the next operation retries a failed migration", async () => {
    const database = openDatabase([FIRST_MIGRATION, SECOND_MIGRATION]);
    connection.failingStatements = /ALTER/;
    await readNotes(database).catch(() => undefined);

    connection.failingStatements = undefined;

    expect(await readNotes(database)).toEqual([["KEPT", 1]]);
});

test("a database from a newer version is refused and keeps every byte", async () => {
    const originalBytes = connection.exportFile();

    await expect(readNotes(openDatabase([]))).rejects.toThrow(NewerDatabaseError);

    expect(connection.exportFile()).toEqual(originalBytes);
});

test.each([/INSERT/, /COMMIT/])("a write that fails at %s is rolled back", async (failingStatements) => {
    const database = openDatabase([FIRST_MIGRATION]);
    connection.failingStatements = failingStatements;

    const write = database.write(async (db) => {
        await db.run(sql`DELETE FROM notes`);
        await db.run(sql`INSERT INTO notes VALUES ('lost')`);
    });

    await expect(write).rejects.toThrow();
    expect(await readNotes(database)).toEqual([["kept"]]);
});

test("a write that hits SQLITE_FULL is rolled back", async () => {
    const database = openDatabase([FIRST_MIGRATION]);
    await connection.execute("PRAGMA max_page_count = 3");

    const write = database.write(async (db) => {
        await db.run(sql`DELETE FROM notes`);
        await db.run(sql`INSERT INTO notes VALUES (${"x".repeat(100_000)})`);
    });

    await expect(write).rejects.toMatchObject({ cause: { message: "database or disk is full" } });
    expect(await readNotes(database)).toEqual([["kept"]]);
});

test("a read does not see a write that is still open", async () => {
    const database = openDatabase([FIRST_MIGRATION]);
    let concurrentRead;

    await database.write(async (db) => {
        await db.run(sql`DELETE FROM notes`);
        concurrentRead = readNotes(database);
        await db.run(sql`INSERT INTO notes VALUES ('replaced')`);
    });

    expect(await concurrentRead).toEqual([["replaced"]]);
});

test.each(["foreign_keys", "secure_delete"])("%s is on", async (pragma) => {
    expect(await connection.execute(`PRAGMA ${pragma}`)).toEqual([[1]]);
});
