import { randomBytes } from "node:crypto";
import { Client } from "pg";

const CONNECTION_TIMEOUT_MS = 3000;

export const connectToDatabase = async () => {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new Error(
      "DATABASE_URL is not set. Example: postgres://user:password@localhost/slipline",
    );
  }
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  return client;
};

/** Creates an empty schema in the database at DATABASE_URL. `url` and `query` see only that schema. */
export const createTestSchema = async () => {
  const client = await connectToDatabase();
  const schemaName = `test_${randomBytes(8).toString("hex")}`;
  await client.query(`CREATE SCHEMA ${schemaName}; SET search_path = ${schemaName}`);

  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set("options", `-c search_path=${schemaName}`);

  return {
    url: url.href,
    host: client.host,
    port: client.port,
    query: async (text, values) => (await client.query(text, values)).rows,
    drop: async () => {
      await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await client.end();
    },
  };
};
