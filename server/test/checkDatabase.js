// Runs before the tests, so that an unreachable database fails once instead of in every test.
import { connectToDatabase } from "./testDatabase.js";

try {
  const client = await connectToDatabase();
  await client.end();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
