import { prepareDatabase, runAlembic } from './stack/migrations';
import { reserveTemporaryStorage } from './stack/storage';

/** Fails if the models differ from the schema that the migrations build. */
async function checkMigrations(): Promise<void> {
  const storage = await reserveTemporaryStorage();
  try {
    await prepareDatabase(storage);
    console.log(await runAlembic(['check'], storage));
  } finally {
    await storage.remove();
  }
}

void checkMigrations();
